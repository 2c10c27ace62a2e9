import { createTestStore, waitForPendingPromises } from '../../test/createTestStore';
import { LAYERS } from '../constants/music';
import { VOLUME_FIELDS } from '../lib/settings';
import { auditionLayer, stopAudition } from './auditionSlice';
import { playbackRequested, selectPlayingSource } from './playbackSlice';
import { settingsChanged } from './settingsSlice';

const SILENT_VOLUMES = { clickVol: 0, voiceVol: 0, tablaVol: 0, droneVol: 0 };

/** Returns the test app with `advanceTime(seconds)`, which moves the engine and the system clock. */
async function launchWithClock() {
  const { store, device } = await createTestStore();
  let nowMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
  async function advanceTime(seconds) {
    await waitForPendingPromises();
    nowMs += 1000 * seconds;
    device.advanceClock(seconds);
    await waitForPendingPromises();
  }
  return { store, device, advanceTime };
}

function getLastHitSeconds(device) {
  return device.getHits().at(-1).frameIndex / device.getSampleRate();
}

afterEach(() => jest.restoreAllMocks());

test.each(LAYERS)('the %s layer is audible in its audition', async (layer) => {
  const { store, device } = await createTestStore();
  store.dispatch(settingsChanged({ ...SILENT_VOLUMES, [VOLUME_FIELDS[layer]]: 80 }));

  store.dispatch(auditionLayer(layer));
  await waitForPendingPromises();

  expect(device.recordOutput(1).left.some((sample) => sample > 0.02)).toBe(true);
});

test('an audition ends by itself after two cycles', async () => {
  const { store, device, advanceTime } = await launchWithClock();

  store.dispatch(auditionLayer('voice'));
  await advanceTime(10);

  expect(getLastHitSeconds(device)).toBe(5);
  expect(device.isOpen()).toBe(false);
});

test('an adjustment in the second cycle adds a third, without a restart', async () => {
  const { store, device, advanceTime } = await launchWithClock();
  store.dispatch(auditionLayer('voice'));
  await advanceTime(4);

  store.dispatch(auditionLayer('voice'));
  await advanceTime(10);

  expect(getLastHitSeconds(device)).toBe(7.5);
});

test('an adjustment while the last click rings starts a new audition', async () => {
  const { store, advanceTime } = await launchWithClock();
  store.dispatch(auditionLayer('voice'));
  await advanceTime(5.2);

  store.dispatch(auditionLayer('voice'));
  await advanceTime(4);

  expect(selectPlayingSource(store.getState())).toBe('audition');
});

test.each([
  ['auditionLayer', auditionLayer('tabla')],
  ['stopAudition', stopAudition()],
])('%s leaves Practice playing', async (name, action) => {
  const { store, advanceTime } = await launchWithClock();
  store.dispatch(playbackRequested('practice'));
  await advanceTime(1);

  store.dispatch(action);

  expect(selectPlayingSource(store.getState())).toBe('practice');
});
