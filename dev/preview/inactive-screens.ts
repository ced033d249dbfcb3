/**
 * A phone keeps the layout of a screen that is covered. In a browser it gets
 * `display: none`, so its list would measure every row as empty and render
 * them all.
 */
export function keepInactiveScreenLayout(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    [style*="display: none"] { display: flex !important; }
    [style*="display: none"], [style*="display: none"] * { visibility: hidden !important; }
  `);
  document.adoptedStyleSheets.push(styleSheet);
}
