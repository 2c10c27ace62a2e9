import { launchApp, openTab, selectOption, waitForSheetToClose } from './app';
import { expect, test } from './fixtures';

const LABELS = {
  en: { settings: 'Settings', language: 'Language', practice: 'Practice' },
  ta: { settings: 'அமைப்பு', language: 'மொழி', practice: 'பயிற்சி' },
  hi: { settings: 'सेटिंग', language: 'भाषा', practice: 'अभ्यास' },
};

function getPracticeTabTitle(page, language) {
  return page.getByRole('tablist').getByText(LABELS[language].practice);
}

/** Selects `optionName` in Settings while the interface is in `currentLanguage`. */
async function selectLanguage(page, currentLanguage, optionName) {
  await openTab(page, LABELS[currentLanguage].settings);
  await page.getByRole('button', { name: LABELS[currentLanguage].language }).tap();
  await selectOption(page, optionName);
  await waitForSheetToClose(page);
}

for (const [locale, expectedLanguage] of [
  ['ta-IN', 'ta'],
  ['hi-IN', 'hi'],
  ['fr-FR', 'en'],
]) {
  test.describe(`with the device locale ${locale}`, () => {
    test.use({ locale });

    test(`the first launch is in the language ${expectedLanguage}`, async ({ page }) => {
      await launchApp(page);

      await expect(getPracticeTabTitle(page, expectedLanguage)).toBeVisible();
    });
  });
}

test('a selected language applies at once to a screen that is already open', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Practice');

  await selectLanguage(page, 'en', 'தமிழ்');
  await openTab(page, 'பயிற்சி');

  await expect(page.getByTestId('beat').first().getByTestId('pulse')).toHaveText([
    'த',
    'க',
    'தி',
    'மி',
  ]);
});

test('a selected language is drawn in its bundled font', async ({ page }) => {
  await launchApp(page);

  await selectLanguage(page, 'en', 'हिन्दी');

  await expect(getPracticeTabTitle(page, 'hi')).toHaveCSS('font-family', /NotoSansDevanagari/);
});

test.describe('with Hindi selected on a Tamil device', () => {
  test.use({ locale: 'ta-IN' });

  test.beforeEach(async ({ page }) => {
    await launchApp(page);
    await selectLanguage(page, 'ta', 'हिन्दी');
  });

  test('a relaunch is in Hindi', async ({ page }) => {
    await launchApp(page);

    await expect(getPracticeTabTitle(page, 'hi')).toBeVisible();
  });

  test('selecting the device language returns to Tamil', async ({ page }) => {
    await selectLanguage(page, 'hi', 'फ़ोन की भाषा');

    await expect(getPracticeTabTitle(page, 'ta')).toBeVisible();
  });
});
