/**
 * In a browser the stack takes a covered screen out of the layout. A FlashList there measures each
 * row as 0 high, concludes that all of them fit, and draws them all. This only hides such screens.
 */
export function keepCoveredScreensLaidOut() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`[aria-hidden="true"][style*="display: none"] {
    display: flex !important;
    visibility: hidden;
  }`);
  document.adoptedStyleSheets.push(sheet);
}
