import { waitForPendingPromises } from '../../test/createTestStore';
import { startPractice } from '../../test/startPractice';
import { playbackStopped } from './playbackSlice';

test('playing keeps the screen awake', async () => {
  const { keepAwake } = await startPractice();

  expect(keepAwake.activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['a stop', ({ store }) => store.dispatch(playbackStopped())],
  ['an interruption', ({ device }) => device.interrupt()],
])('%s releases the screen', async (description, endPlayback) => {
  const app = await startPractice();

  endPlayback(app);
  await waitForPendingPromises();

  expect(app.keepAwake.deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('the haptic is off by default', async () => {
  const { device, haptics } = await startPractice();

  device.advanceClock(10);

  expect(haptics.impactAsync).not.toHaveBeenCalled();
});

test('the haptic fires once per cycle', async () => {
  const { device, haptics } = await startPractice({ settings: { hapticOn: true } });

  device.advanceClock(20);

  expect(haptics.impactAsync).toHaveBeenCalledTimes(3);
});

test('a haptic whose event arrives 200 ms late is dropped', async () => {
  const { audioEngine, device, haptics } = await startPractice({ settings: { hapticOn: true } });
  jest
    .spyOn(audioEngine, 'getPlayhead')
    .mockReturnValue({ cycleIndex: 0, beatPosition: 0.2, tempoBpm: 60 });

  device.advanceClock(4);

  expect(haptics.impactAsync).not.toHaveBeenCalled();
});
