// Long enough for a preloaded tab to finish its layout.
const DETACH_DELAY_MS = 300;

/**
 * Leaves inactive tabs laid out but not drawn, as on a phone. In a browser React Navigation stacks
 * them behind the active tab, where they would be painted on every frame.
 */
export function emulateDetachedTabs() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    @keyframes detach { to { content-visibility: hidden } }
    [style="z-index: -1;"] { animation: detach 0s ${DETACH_DELAY_MS}ms forwards }
  `);
  document.adoptedStyleSheets.push(styleSheet);
}
