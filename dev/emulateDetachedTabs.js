/**
 * Leaves inactive tabs laid out but not drawn, as on a phone. In a browser React Navigation stacks
 * them behind the active tab, where they would be painted on every frame.
 */
export function emulateDetachedTabs() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule('[aria-hidden="true"][style*="z-index: -1"] { visibility: hidden }');
  document.adoptedStyleSheets.push(styleSheet);
}
