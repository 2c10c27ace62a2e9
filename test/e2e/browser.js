import which from 'which';

/** Playwright launch options for the Chromium in CHROMIUM_PATH, or else on the PATH. */
export const LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--font-render-hinting=none',
    '--disable-background-networking',
    '--disable-component-update',
  ],
};

/** Phone sizes in points, with their status bar and home bar. */
export const PHONES = {
  large: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  medium: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export async function emulatePhone(page, { viewport, insets }) {
  await page.setViewportSize(viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
