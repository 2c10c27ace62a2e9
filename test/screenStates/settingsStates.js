import { openField, openTab, scrollToEnd, scrollToMatch, tapButton, tapMatch } from './steps';
import { storeSettings } from './storedValues';

function defineSettingsState(...steps) {
  return {
    storedValues: storeSettings({ tablaVol: 0, dronePitch: 'C#' }),
    steps: [openTab('Settings'), ...steps],
  };
}

const openAbout = tapButton('settings.about.title');

export const SETTINGS_STATES = {
  'settings-mixer': defineSettingsState(),
  'settings-display': defineSettingsState(scrollToEnd),
  'settings-language-sheet': defineSettingsState(openField('settings.language')),
  'about-privacy': defineSettingsState(openAbout),
  'about-credits': defineSettingsState(openAbout, scrollToMatch('settings.about.licenses.mit')),
  'about-license': defineSettingsState(openAbout, tapMatch('settings.about.licenses.mit')),
};
