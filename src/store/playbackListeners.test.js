import { createVirtualClockAudioEngine } from '../../dev/engine/createVirtualClockAudioEngine';
import { createTestStore, waitForPendingPromises } from '../../test/createTestStore';
import { startPractice } from '../../test/startPractice';
import {
  engineStatusRead,
  playbackRequested,
  playbackStopped,
  selectActiveSource,
  selectPlaybackStatus,
} from './playbackSlice';
import { practiceChanged } from './practiceSlice';

function getStatus(store, source = 'practice') {
  return selectPlaybackStatus(store.getState(), source);
}

async function requestPlayback(store) {
  store.dispatch(playbackRequested('practice'));
  await waitForPendingPromises();
}

function createStoreWithFailedLoad() {
  const { audioEngine } = createVirtualClockAudioEngine();
  jest.spyOn(audioEngine, 'loadSamples').mockRejectedValueOnce(new Error('Out of memory'));
  return createTestStore({ audioEngine });
}

test('launching opens no audio device', async () => {
  const { device } = await createTestStore();

  expect(device.isOpen()).toBe(false);
});

test('the default setup recites ta ka di mi', async () => {
  const { device, getHits } = await startPractice();

  device.advanceClock(0.9);

  expect(getHits('voice').map((hit) => hit.syllable)).toEqual(['ta', 'ka', 'di', 'mi']);
});

test('another source shows as stopped while Practice plays', async () => {
  const { store } = await startPractice();

  expect(getStatus(store, 'explorer')).toBe('stopped');
});

test('stopping closes the device after the tail', async () => {
  const { store, device } = await startPractice();

  store.dispatch(playbackStopped());
  device.advanceClock(2);

  expect(device.isOpen()).toBe(false);
});

test('a stop while the device opens leaves playback stopped', async () => {
  const { store } = await createTestStore();

  store.dispatch(playbackRequested('practice'));
  store.dispatch(playbackStopped());
  await waitForPendingPromises();

  expect(getStatus(store)).toBe('stopped');
});

test('an interruption pauses playback', async () => {
  const { store, device } = await startPractice();

  device.interrupt();

  expect(getStatus(store)).toBe('paused');
});

test('an interruption missed in the background is read from the engine', async () => {
  const { store } = await startPractice();

  store.dispatch(engineStatusRead('paused'));

  expect(getStatus(store)).toBe('paused');
});

test('a change while paused does not resume playback', async () => {
  const { store, device } = await startPractice();
  device.interrupt();

  store.dispatch(practiceChanged({ nadai: 5 }));

  expect(device.isOpen()).toBe(false);
});

test('a device that does not start gives the failed status', async () => {
  const { store, device } = await createTestStore();
  device.failNextStart();

  await requestPlayback(store);

  expect(getStatus(store)).toBe('failed');
});

test('samples that do not load give the failed status', async () => {
  const { store } = await createStoreWithFailedLoad();

  expect(getStatus(store)).toBe('failed');
});

test('a request after a failed load loads again and plays', async () => {
  const { store } = await createStoreWithFailedLoad();

  await requestPlayback(store);

  expect(getStatus(store)).toBe('playing');
});

test('a request whose load fails again leaves no active source', async () => {
  const { store, audioEngine } = await createStoreWithFailedLoad();
  audioEngine.loadSamples.mockRejectedValueOnce(new Error('Out of memory'));

  await requestPlayback(store);

  expect(selectActiveSource(store.getState())).toBeNull();
});

test('a new nadai applies on the next beat', async () => {
  const { store, device, getHits } = await startPractice({ config: { nadai: 2 } });
  device.advanceClock(0.25);

  store.dispatch(practiceChanged({ nadai: 3 }));
  device.advanceClock(1.7);

  expect(getHits('voice').map((hit) => hit.frameIndex)).toEqual([
    0, 24_000, 48_000, 64_000, 80_000,
  ]);
});

test.each([{ tempoBpm: 90 }, { sound: 'tabla' }, { droneOn: true }])(
  '%j does not send a new sequence',
  async (changes) => {
    const { store, device, audioEngine } = await startPractice();

    store.dispatch(practiceChanged(changes));
    device.advanceClock(3);

    expect(audioEngine.getPlayhead().revision).toBe(1);
  },
);
