import {
  measureAttackSeconds,
  measurePeak,
  measureVowelOnsetSeconds,
  sliceSeconds,
} from '../../../test/audio/measurements';
import { renderPlugin } from './scriptedHost';

const HOST_TEMPO_BPM = 97.5;
const BEAT_SECONDS = 60 / HOST_TEMPO_BPM;
const DURATION_SECONDS = 16 * BEAT_SECONDS;
const LEAD_IN_SECONDS = 0.02;
const WINDOW_SECONDS = 0.07;

async function renderAudio(parameters) {
  const { audio } = await renderPlugin({
    parameters,
    tempoBpm: HOST_TEMPO_BPM,
    renderSeconds: DURATION_SECONDS,
    hasAudio: true,
  });
  return audio;
}

/** Returns the largest distance in seconds of a measured onset from the host's grid. */
function measureGridError(audio, intervalSeconds, measureOnsetSeconds) {
  const onsetCount = Math.round(DURATION_SECONDS / intervalSeconds) - 1;
  const errorsSeconds = Array.from({ length: onsetCount }, (_, index) => {
    const gridSeconds = (index + 1) * intervalSeconds;
    const hit = sliceSeconds(audio, gridSeconds - LEAD_IN_SECONDS, gridSeconds + WINDOW_SECONDS);
    return measureOnsetSeconds(hit) - LEAD_IN_SECONDS;
  });
  return measurePeak(errorsSeconds);
}

test('each vowel starts within 5 ms of the host grid', async () => {
  const audio = await renderAudio({ 'Click level': 0 });

  expect(measureGridError(audio, BEAT_SECONDS / 4, measureVowelOnsetSeconds)).toBeLessThan(0.005);
});

test('each tabla attack is within 5 ms of the host grid', async () => {
  const audio = await renderAudio({ Sound: 'Tabla', 'Click level': 0, Nadai: 'Tisra' });

  expect(measureGridError(audio, BEAT_SECONDS / 3, measureAttackSeconds)).toBeLessThan(0.005);
});

test('each click is within 2 ms of the host grid', async () => {
  const mix = await renderAudio({ 'Click level': 40 });
  const syllables = await renderAudio({ 'Click level': 0 });

  const clicks = mix.map((level, index) => level - syllables[index]);

  expect(measureGridError(clicks, BEAT_SECONDS, measureAttackSeconds)).toBeLessThan(0.002);
});
