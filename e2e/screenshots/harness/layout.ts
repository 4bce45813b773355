// These functions run in the page.

/** Returns the visible text that leaves the screen or its card, or wraps inside an amount or a word. */
export function findLayoutProblems() {
  /** The nearest box with a background, or null inside a horizontal scroller without one. */
  function findSurface(element) {
    const { overflowX, backgroundColor } = getComputedStyle(element);
    if (/auto|scroll/.test(overflowX)) return null;
    const isSurface = backgroundColor !== "rgba(0, 0, 0, 0)" || element === document.body;
    return isSurface ? element : findSurface(element.parentElement);
  }

  function isOverflowing(element) {
    const surface = findSurface(element.parentElement)?.getBoundingClientRect();
    const { left, right } = element.getBoundingClientRect();
    return surface && (left < surface.left - 1 || right > surface.right + 1);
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

/** Imitates the system's 200% text size, which react-native-web ignores. */
export function enlargeText() {
  const SYSTEM_FONT_SCALE = 2;

  // The props that limit scaling on a phone do not reach the DOM, so they are read from React's tree.
  function getFontScale(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith("__reactFiber"));
    let fiber = element[fiberKey].return;
    for (; typeof fiber.type !== "string"; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(maxFontSizeMultiplier, SYSTEM_FONT_SCALE);
    }
    return SYSTEM_FONT_SCALE;
  }

  const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
  const sizes = texts.map(text => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    const scale = getFontScale(text);
    return {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: `calc(${lineHeight} * ${scale})`
    };
  });
  texts.forEach((text, index) => Object.assign(text.style, sizes[index]));
}
