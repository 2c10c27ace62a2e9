import samples from '../../data/samples.json';
import { createVirtualClockAudioEngine } from '../../dev/engine/createVirtualClockAudioEngine';
import { renderRequest } from '../../dev/render/renderRequest';
import { buildSequence, createTransport } from '../../src/lib/sequence';
import { createConfig } from '../createConfig';
import { SAMPLE_RATE, sliceSeconds } from './measurements';

/** Renders a request of the `render` command. Resolves to `{ left, right, frameIndex }`. */
export async function renderAudio(request) {
  const { audio } = await renderRequest(request, { hasAudio: true });
  return audio;
}

/** Renders `syllableIds` in a loop, four to a beat and without the click. */
export async function renderSyllables({ syllableIds, sound, tempoBpm, durationSeconds }) {
  const { audioEngine, device } = createVirtualClockAudioEngine();
  const config = createConfig({ phraseMode: 'continuous' });
  const sequence = { ...buildSequence(config), patterns: [[syllableIds]] };
  await audioEngine.loadSamples(samples);
  audioEngine.setGain('click', 0);
  await audioEngine.startPlayback(
    { sequence, transport: createTransport(tempoBpm), sound, droneOn: false },
    { title: '', subtitle: '', stopLabel: '' },
  );
  return device.recordOutput(durationSeconds);
}

/** Returns the left channel between two times that are counted from the first beat. */
export function sliceAudio({ left, frameIndex }, startSeconds, endSeconds) {
  const firstBeatSeconds = -frameIndex / SAMPLE_RATE;
  return sliceSeconds(left, firstBeatSeconds + startSeconds, firstBeatSeconds + endSeconds);
}
