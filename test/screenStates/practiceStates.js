import { callDevice, openField, openTab, playFor, scrollToEnd, tapButton, typeText } from './steps';
import { LONG_NAME, storePractice, storePresets, storeSettings } from './storedValues';

const ALL_TRAINER_OPTIONS = {
  countIn: {},
  listenAndRepeat: {},
  tempoRamp: {},
  nadaiLadder: {},
  timer: {},
};

function definePracticeState(storedValues, ...steps) {
  return { storedValues, steps: [openTab('Practice'), ...steps] };
}

function stallSampleLoading() {
  Object.defineProperty(window, 'preview', {
    configurable: true,
    set(preview) {
      preview.audioEngine.loadSamples = () => new Promise(() => {});
      Object.defineProperty(window, 'preview', { value: preview });
    },
  });
}

const openPresets = tapButton('presets.title');
const openPresetMenu = tapButton('storage.records.moreActions', { name: LONG_NAME });
const tapDelete = tapButton('storage.records.delete');

export const PRACTICE_STATES = {
  'practice-loading': { ...definePracticeState({}), initScript: stallSampleLoading },
  'practice-stopped': definePracticeState({}),
  'practice-playing': definePracticeState(
    storePractice({ phraseLength: 3, phraseMode: 'continuous', droneOn: true }),
    playFor(2.29),
  ),
  'practice-densest': definePracticeState(
    storePractice({ nadai: 9, speed: 'second', phraseLength: 9, tempoBpm: 240 }),
    playFor(1.31),
  ),
  'practice-long-phrase': definePracticeState(
    {
      ...storePractice({ talaId: 'khandaChapu', nadai: 5, phraseLength: 16 }),
      ...storeSettings({ handSize: 'l' }),
    },
    playFor(2.1),
  ),
  'practice-short-tala': definePracticeState(
    storePractice({ talaId: 'rupakam', nadai: 3, phraseLength: 3 }),
    playFor(0.8),
  ),
  'practice-longest-tala': definePracticeState(
    storePractice({ talaId: 'sankirnaDhruva', kalai: 2 }),
    playFor(32.1),
  ),
  'practice-options': definePracticeState(
    storePractice({ speed: 'second' }, { listenAndRepeat: {} }),
    scrollToEnd,
  ),
  'practice-paused': definePracticeState({}, playFor(1), callDevice('interrupt')),
  'practice-failed': definePracticeState(
    {},
    callDevice('failNextStart'),
    tapButton('playback.play'),
  ),
  'practice-not-saved': {
    ...definePracticeState({}, tapButton('playback.faster')),
    failingStorageCall: ['setItem', 'drafts'],
  },
  'practice-tala-sheet': definePracticeState({}, openField('music.tala')),
  'practice-suladi-sheet': definePracticeState({}, openField('music.tala'), scrollToEnd),
  'practice-nadai-sheet': definePracticeState({}, openField('music.nadai')),
  'practice-phrase-sheet': definePracticeState(
    storePractice({ phraseLength: 7 }),
    openField('practice.phrase'),
  ),

  'trainer-sheet': definePracticeState({}, openField('trainer.title')),
  'trainer-sheet-enabled': definePracticeState(
    storePractice({}, ALL_TRAINER_OPTIONS),
    openField('trainer.title'),
  ),
  'trainer-sheet-warnings': definePracticeState(
    storePractice({}, { tempoRamp: { targetBpm: 60 }, nadaiLadder: { nadais: [] }, timer: {} }),
    openField('trainer.title'),
    scrollToEnd,
  ),
  'trainer-ladder': definePracticeState(
    storePractice({}, { nadaiLadder: {} }),
    openField('trainer.title'),
    scrollToEnd,
  ),
  'trainer-count-in': definePracticeState(storePractice({}, ALL_TRAINER_OPTIONS), playFor(4.1)),
  'trainer-your-turn': definePracticeState(storePractice({}, ALL_TRAINER_OPTIONS), playFor(21.1)),
  'trainer-complete': definePracticeState(
    storePractice({}, { timer: { minutes: 1 } }),
    playFor(70),
  ),

  'presets-save-sheet': definePracticeState({}, tapButton('presets.save')),
  'presets-name-too-long': definePracticeState(
    {},
    tapButton('presets.save'),
    typeText(`${LONG_NAME} 2027`),
  ),
  'presets-saved-toast': definePracticeState(
    {},
    tapButton('presets.save'),
    tapButton('common.save'),
  ),
  'presets-empty': definePracticeState({}, openPresets),
  'presets-list': definePracticeState(storePresets(), openPresets),
  'presets-menu': definePracticeState(storePresets(), openPresets, openPresetMenu),
  'presets-delete-dialog': definePracticeState(
    storePresets(),
    openPresets,
    openPresetMenu,
    tapDelete,
  ),
  'presets-undo-toast': definePracticeState(
    storePresets(),
    openPresets,
    openPresetMenu,
    tapDelete,
    tapDelete,
  ),
};
