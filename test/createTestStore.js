import { setImmediate } from 'node:timers/promises';
import { createVirtualClockAudioEngine } from '../dev/engine/createVirtualClockAudioEngine';
import { createAppStore } from '../src/store/createAppStore';
import { createMemoryStorage } from './createMemoryStorage';

/** Resolves when the reads, writes and engine calls under way have settled. */
export function waitForPendingPromises() {
  return setImmediate();
}

/**
 * Launches the app's store on the virtual-clock engine, and returns `{ store, device, ...services }`
 * after the launch read. Passing the `storage` of an earlier store is a relaunch.
 */
export async function createTestStore(serviceOverrides) {
  const { audioEngine, device } = createVirtualClockAudioEngine();
  const services = {
    audioEngine,
    storage: createMemoryStorage(),
    haptics: { ImpactFeedbackStyle: { Heavy: 'heavy' }, impactAsync: jest.fn() },
    keepAwake: { activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() },
    ...serviceOverrides,
  };
  const store = createAppStore(services);
  await waitForPendingPromises();
  return { store, device, ...services };
}
