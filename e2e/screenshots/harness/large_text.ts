/**
 * Runs in the page, and imitates the system's 200% text size. react-native-web fixes `fontScale`
 * at 1 and drops the props that limit scaling, so both are reached through React's tree.
 */
export async function enlargeText() {
  const SYSTEM_FONT_SCALE = 2;
  const listTexts = () => [
    ...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')
  ];

  function listAncestorFibers(element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith("__reactFiber"));
    const fibers = [];
    for (let fiber = element[fiberKey].return; fiber; fiber = fiber.return) fibers.push(fiber);
    return fibers;
  }

  /** Updates the state of the component's `useWindowDimensions` hook, if it has one. */
  function setFontScale(fiber) {
    for (let hook = fiber.memoizedState; hook; hook = hook.next)
      if (hook.memoizedState?.fontScale === 1)
        hook.queue?.dispatch({ ...hook.memoizedState, fontScale: SYSTEM_FONT_SCALE });
  }

  function getTextScale(element) {
    for (const { type, memoizedProps } of listAncestorFibers(element)) {
      if (typeof type === "string") break;
      if (memoizedProps?.allowFontScaling === false) return 1;
      if (memoizedProps?.maxFontSizeMultiplier)
        return Math.min(memoizedProps.maxFontSizeMultiplier, SYSTEM_FONT_SCALE);
    }
    return SYSTEM_FONT_SCALE;
  }

  new Set(listTexts().flatMap(listAncestorFibers)).forEach(setFontScale);
  await new Promise(resolve => requestAnimationFrame(resolve));

  const texts = listTexts();
  const sizes = texts.map(text => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    const scale = getTextScale(text);
    return {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: `calc(${lineHeight} * ${scale})`
    };
  });
  texts.forEach((text, index) => Object.assign(text.style, sizes[index]));
}
