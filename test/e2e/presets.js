import { getButton, waitForSheetToClose } from './app';

export function getPresetNames(page) {
  return page.getByTestId('record-name');
}

export function getNameField(page) {
  return page.getByRole('textbox', { name: 'Name' });
}

export async function submitName(page, name) {
  await getNameField(page).fill(name);
  await getButton(page, 'Save').tap();
}

/** Saves the setup of the open Practice screen. */
export async function savePreset(page, name) {
  await getButton(page, 'Save preset').tap();
  await submitName(page, name);
  await waitForSheetToClose(page);
}

export async function openPresets(page) {
  await getButton(page, 'Presets').tap();
}
