/** Runs in the page, and imitates a system font scale of 200 %. */
export function enlargeText() {
  const FONT_SCALE = 2;

  // react-native-web drops `maxFontSizeMultiplier`, so only React's tree still has the limit.
  // The walk starts at the root, because an element can refer to a fiber of an earlier render.
  const scales = new Map<unknown, number>();
  function collectScales(firstFiber, inheritedScale: number) {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      const maxScale = allowFontScaling === false ? 1 : maxFontSizeMultiplier;
      const scale = maxScale ? Math.min(FONT_SCALE, maxScale) : inheritedScale;
      scales.set(fiber.stateNode, scale);
      collectScales(fiber.child, scale);
    }
  }
  const [, rootFiber] =
    Object.entries(document.getElementById('root') ?? {}).find(([key]) =>
      key.startsWith('__reactContainer'),
    ) ?? [];
  collectScales(rootFiber?.stateNode.current, FONT_SCALE);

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
    const scale = scales.get(element) ?? FONT_SCALE;
    element.dataset.isEnlarged = 'true';
    const { maxHeight } = element.style;
    if (maxHeight) element.style.maxHeight = `calc(${maxHeight} * ${scale})`;
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}
