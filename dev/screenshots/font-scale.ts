interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page, and scales text as a phone's font size setting does. The
 * browser build has no such setting and drops `maxFontSizeMultiplier`, so the
 * limit is read from React's tree.
 */
export function simulateFontScale(fontScale: number): void {
  const styleSheet = new CSSStyleSheet();
  const ruleKeys = new Set<string>();
  document.adoptedStyleSheets = [styleSheet];

  function findScaleLimit(element: HTMLElement): number {
    const [, elementFiber] =
      Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ??
      [];
    for (
      let fiber = elementFiber as ReactFiber | null;
      fiber;
      fiber = fiber.return
    ) {
      const limit = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (limit !== undefined) return limit;
    }
    return 1;
  }

  function scaleText(element: HTMLElement): void {
    const scale = Math.min(fontScale, findScaleLimit(element));
    const { fontSize, lineHeight } = element.style;
    const key = `${scale}/${fontSize}/${lineHeight}`;
    element.dataset['fontScale'] = key;
    if (ruleKeys.has(key)) return;
    ruleKeys.add(key);
    styleSheet.insertRule(`[data-font-scale="${key}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`);
  }

  new MutationObserver(() =>
    document
      .querySelectorAll<HTMLElement>('[style*="font-size"]')
      .forEach(scaleText)
  ).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
}
