import { i18n } from '../../src/locales/i18n';
import { advanceClock, getButton, openTab } from '../e2e/app';

/** Returns actions that find controls by translation key, so that one script serves every language. */
export function createDriver(page, language) {
  const t = i18n.getFixedT(language);

  async function tapButton(key, values) {
    await getButton(page, t(key, values)).last().tap();
  }

  /** Taps the first control of `role` whose label contains `text`. */
  async function tapMatch(text, role = 'button') {
    await page.getByRole(role, { name: text }).first().tap();
  }

  return {
    page,
    t,
    tapButton,
    tapMatch,
    openTab: (routeName) => openTab(page, t(`common.tabs.${routeName}`)),
    openField: (key) => tapMatch(`${t(key)}:`),
    typeText: (text) => page.getByRole('textbox').fill(text),

    /** Presses Play and advances the clock by `seconds`. */
    async playFor(seconds) {
      await tapButton('playback.play');
      await page.waitForFunction(() => window.preview.log.isKeptAwake);
      await advanceClock(page, seconds);
    },
  };
}
