import { openTab, playFor, scrollToEnd } from './steps';
import { storePhrases, storePractice, storeProgress, storeSettings } from './storedValues';

export const HOME_STATES = {
  'home-first-launch': {},
  'home-resume-lesson': {
    storedValues: {
      ...storeProgress(6),
      ...storePhrases(),
      ...storeSettings({ lastScreen: 'LessonPlayer' }),
    },
  },
  'home-playing': {
    storedValues: {
      ...storeProgress(22),
      ...storePractice({ talaId: 'sankirnaDhruva', phraseLength: 16, tempoBpm: 240 }),
    },
    steps: [openTab('Practice'), playFor(1), openTab('Home')],
  },
  'home-tiles': { steps: [scrollToEnd] },
  'home-damaged-data': { storedValues: { presets: '{"schemaVersion":1,"rec' } },
  'home-newer-data': { storedValues: { presets: { schemaVersion: 2 } } },
  'home-read-failed': { failingStorageCall: ['getItem', 'progress'] },
};
