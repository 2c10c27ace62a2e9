import { contractTests } from '../../modules/tala-engine/test/audioEngineContract';
import { createVirtualClockAudioEngine } from './createVirtualClockAudioEngine';

describe('AudioEngine contract', () => {
  for (const { name, run } of contractTests) {
    test(name, async () => run(createVirtualClockAudioEngine()));
  }
});
