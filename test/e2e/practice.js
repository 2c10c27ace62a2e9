import { getButton, launchApp, openTab, selectOption, waitForSheetToClose } from './app';

export async function launchPractice(page) {
  await launchApp(page);
  await openTab(page, 'Practice');
}

/** Opens the sheet of the Practice field titled `title`. */
export async function openField(page, title) {
  await page.getByRole('button', { name: new RegExp(`^${title}:`) }).tap();
}

/** Chooses the option whose label starts with `optionName` in the picker titled `title`. */
export async function pickOption(page, title, optionName) {
  await openField(page, title);
  await page.getByRole('radio', { name: new RegExp(`^${optionName},`) }).tap();
  await waitForSheetToClose(page);
}

export async function closeWithDone(page) {
  await getButton(page, 'Done').tap();
  await waitForSheetToClose(page);
}

export async function selectPhraseLength(page, phraseLength) {
  await openField(page, 'Phrase');
  await selectOption(page, `${phraseLength} syllables`);
  await closeWithDone(page);
}

export function getSwitch(page, name) {
  return page.getByRole('switch', { name });
}

export function getTempoSlider(page) {
  return page.getByRole('slider', { name: 'Tempo' });
}

export function getGridPulses(page) {
  return page.getByTestId('beat-grid').getByTestId('pulse');
}
