/** Runs in the page, and imitates a system font scale of 200 %. */
export function enlargeText() {
  const FONT_SCALE = 2;

  // react-native-web drops `maxFontSizeMultiplier`, so only React's tree still has the limit.
  function findScale(element: HTMLElement): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      const maxScale = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (maxScale) return Math.min(FONT_SCALE, maxScale);
    }
    return FONT_SCALE;
  }

  // The follow page sizes its text in rem.
  document.documentElement.style.fontSize = `${FONT_SCALE * 100}%`;

  const texts = [
    ...document.querySelectorAll<HTMLElement>(
      '[dir]:not([data-is-enlarged]), [dir] span:not([data-is-enlarged])',
    ),
  ]
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    })
    // Icons keep their size.
    .filter(({ fontFamily }) => fontFamily.includes('Barlow'));
  for (const { element, fontSize, lineHeight } of texts) {
    const scale = findScale(element);
    element.dataset.isEnlarged = 'true';
    const { maxHeight } = element.style;
    if (maxHeight) element.style.maxHeight = `calc(${maxHeight} * ${scale})`;
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}
