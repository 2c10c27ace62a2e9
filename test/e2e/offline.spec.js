import { createDriver } from '../screenStates/createDriver';
import { launchApp, readHits, selectOption, waitForSheetToClose } from './app';
import { expect, test } from './fixtures';

async function playUntilAudible({ page, playFor, tapButton }, layer) {
  await playFor(1);
  const { left } = await page.evaluate(() => window.preview.device.recordOutput(1.1));
  expect(left.some((sample) => Math.abs(sample) > 0.05)).toBe(true);
  expect(await readHits(page, layer)).not.toHaveLength(0);
  await tapButton('playback.stop');
}

async function visitScreen({ tapButton }, titleKey) {
  await tapButton(titleKey);
  await tapButton('common.back');
}

async function visitLessons(driver) {
  await driver.openTab('Home');
  await driver.tapButton('home.lessons.label', { doneCount: 0, lessonCount: 22 });
  await visitScreen(driver, 'lessons.glossary');
  await driver.tapMatch(driver.t('lessons.lessonNumber', { lessonId: 10 }));
  await playUntilAudible(driver, 'voice');
  await driver.tapButton('lessons.tryInPractice');
}

async function visitPractice(driver) {
  await driver.tapMatch(driver.t('music.sounds.tabla'), 'radio');
  await driver.tapMatch(driver.t('practice.drone', { pitch: 'C' }), 'switch');
  await playUntilAudible(driver, 'tabla');
  await visitScreen(driver, 'presets.title');
}

async function visitExplorer(driver) {
  await driver.openTab('Explorer');
  await visitScreen(driver, 'explorer.import.title');
  await driver.tapButton('explorer.palette.addJati', { units: 5 });
  await playUntilAudible(driver, 'voice');
  await visitScreen(driver, 'explorer.library.title');
}

for (const [language, languageName] of Object.entries({ en: 'English', ta: 'தமிழ்', hi: 'हिन्दी' })) {
  test(`acceptance 10: every screen and sound works offline in ${language}`, async ({ page }) => {
    await launchApp(page);
    await page.context().setOffline(true);
    const requestedUrls = [];
    page.on('request', (request) => requestedUrls.push(request.url()));

    const englishDriver = createDriver(page, 'en');
    await englishDriver.openTab('Settings');
    await englishDriver.openField('settings.language');
    await selectOption(page, languageName);
    await waitForSheetToClose(page);
    const driver = createDriver(page, language);
    await visitScreen(driver, 'settings.about.title');
    await visitLessons(driver);
    await visitPractice(driver);
    await visitExplorer(driver);

    expect(requestedUrls).toEqual([]);
  });
}
