import { createConfig } from '../../test/createConfig';
import { createTestStore, waitForPendingPromises } from '../../test/createTestStore';
import { startPractice } from '../../test/startPractice';
import { DEFAULT_TRAINER_OPTIONS } from '../lib/trainer/trainerOptions';
import { replacePracticeSetup } from './replacePracticeSetup';

function loadSetup(store, trainerOptions) {
  const trainer = { ...DEFAULT_TRAINER_OPTIONS, ...trainerOptions };
  store.dispatch(replacePracticeSetup({ config: createConfig(), trainer }, 'Loaded'));
  return waitForPendingPromises();
}

test('a setup loaded while Practice plays gets its whole timer', async () => {
  const { store, device, audioEngine } = await startPractice();
  device.advanceClock(61);

  await loadSetup(store, { timer: { isOn: true, minutes: 1 } });
  device.advanceClock(1);

  expect(audioEngine.getPlayhead().remainingSeconds).toBeCloseTo(59, 0);
});

test('a setup loaded while Practice plays opens with its count-in', async () => {
  const { store, device, audioEngine } = await startPractice();
  device.advanceClock(3);

  await loadSetup(store, { countIn: { isOn: true } });
  device.advanceClock(7);

  expect(audioEngine.getPlayhead().cycleIndex).toBe(-1);
});

test('a setup loaded while stopped opens no audio device', async () => {
  const { store, device } = await createTestStore();

  await loadSetup(store);

  expect(device.isOpen()).toBe(false);
});
