/** Runs in the page. Returns the visible text that leaves the screen or its card, or wraps inside an amount or a word. */
export function findLayoutProblems() {
  /** The enclosing boxes that have a background, up to the screen or a horizontal scroller. */
  function listSurfaces(element) {
    if (element === document.body) return [element];
    const { overflowX, backgroundColor } = getComputedStyle(element);
    if (/auto|scroll/.test(overflowX)) return [];
    const outerSurfaces = listSurfaces(element.parentElement);
    return backgroundColor === "rgba(0, 0, 0, 0)" ? outerSurfaces : [element, ...outerSurfaces];
  }

  function isOverflowing(element) {
    const { left, right } = element.getBoundingClientRect();
    return listSurfaces(element.parentElement)
      .map(surface => surface.getBoundingClientRect())
      .some(surface => left < surface.left - 1 || right > surface.right + 1);
  }

  // Longer words, addresses and codes may have to wrap.
  const UNBREAKABLE_PATTERN = /[£$€][\d,.]+\d|(?<=^|\s)\p{L}{2,12}(?=[\s,.]|$)/gu;

  function findBrokenWords(textNode) {
    return [...textNode.data.matchAll(UNBREAKABLE_PATTERN)]
      .filter(({ 0: word, index }) => {
        const range = document.createRange();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        return new Set([...range.getClientRects()].map(rectangle => rectangle.top)).size > 1;
      })
      .map(([word]) => word);
  }

  const texts = [
    ...document.querySelectorAll(':is([dir="auto"], input):not([aria-hidden="true"] *)')
  ];
  return [
    ...texts.filter(isOverflowing).map(text => `overflows: ${text.textContent}`),
    ...texts
      .flatMap(text => [...text.childNodes].filter(node => node instanceof Text))
      .flatMap(findBrokenWords)
      .map(word => `wraps inside: ${word}`)
  ];
}
