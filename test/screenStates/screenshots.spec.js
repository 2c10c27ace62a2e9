import { LANGUAGES } from '../../src/lib/languages';
import { emulatePhone, PHONES } from '../e2e/browser';
import { expect, test } from '../e2e/fixtures';
import { setFontScale, listTextLayoutFaults } from '../e2e/textLayout';
import { scrollToEnd } from './steps';
import { openScreenState, SCREEN_STATES, waitForAnimations } from '.';

// Each state opens on the smallest phone, so that its scroll positions hold on the larger ones.
test.use({ phone: PHONES.small, deviceScaleFactor: 1.5 });

async function captureScreen(page, fileName) {
  await page.screenshot({ path: `build/screenshots/${fileName}.png` });
  expect.soft(await listTextLayoutFaults(page), fileName).toEqual([]);
}

for (const language of LANGUAGES) {
  test.describe(`language ${language}`, () => {
    test.use({ locale: language });

    for (const stateName of Object.keys(SCREEN_STATES)) {
      test(`${stateName} has no clipped text`, async ({ page }) => {
        await openScreenState(page, stateName, language);
        await captureScreen(page, `${language}/small/${stateName}`);

        for (const size of ['medium', 'large']) {
          await emulatePhone(page, PHONES[size]);
          await waitForAnimations(page);
          await captureScreen(page, `${language}/${size}/${stateName}`);
        }

        await setFontScale(page, 2);
        await waitForAnimations(page);
        if (SCREEN_STATES[stateName].steps?.at(-1) === scrollToEnd) await scrollToEnd({ page });
        await captureScreen(page, `${language}/large-text/${stateName}`);
      });
    }
  });
}
