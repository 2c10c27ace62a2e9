import { LANGUAGES } from '../../src/lib/settings';
import { PHONES } from '../e2e/browser';
import { expect, test } from '../e2e/fixtures';
import { emulateTextScale, listTextLayoutFaults } from '../e2e/textLayout';
import { openScreenState, SCREEN_STATES, waitForAnimations } from '.';

const SETUPS = [
  ...LANGUAGES.flatMap((language) =>
    Object.keys(PHONES).map((size) => ({ language, size, textScale: 1 })),
  ),
  { language: 'en', size: 'large', textScale: 2 },
];

for (const { language, size, textScale } of SETUPS) {
  const setupName = `${language}-${size}-text${textScale * 100}`;

  test.describe(setupName, () => {
    test.use({ locale: language, phone: PHONES[size], deviceScaleFactor: 2 });

    for (const stateName of Object.keys(SCREEN_STATES)) {
      test(`${stateName} has no clipped text`, async ({ page }) => {
        await openScreenState(page, stateName, language);
        if (textScale !== 1) {
          await emulateTextScale(page, textScale);
          await waitForAnimations(page);
        }

        await page.screenshot({ path: `build/screenshots/${setupName}/${stateName}.png` });

        expect(await listTextLayoutFaults(page)).toEqual([]);
      });
    }
  });
}
