import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import {
  computeSpectrum,
  findPeakFrequencyHz,
  measurePeak,
  measureVowelOnsetSeconds,
} from './measurements';
import { PROJECT_DIRECTORY, readSamples } from './readSamples';

const BASE_NAMES = ['ta', 'ka', 'ki', 'tta', 'di', 'mi', 'ju', 'nu', 'gi', 'na', 'tom', 'tam'];
const RECORDING_SAMPLE_RATE = 44100;

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'samam-voice-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

/** Returns a stereo 24-bit WAV file: silence, a burst at 0.2 s, and a vowel from 0.24 to 0.44 s. */
function createRecording({ pitchHz = 120, amplitude = 0.3 } = {}) {
  const channel = Array.from({ length: 0.6 * RECORDING_SAMPLE_RATE }, (_, frameIndex) => {
    const seconds = frameIndex / RECORDING_SAMPLE_RATE;
    const computeSawtooth = (frequencyHz) => 2 * ((seconds * frequencyHz) % 1) - 1;
    const burst = seconds >= 0.2 && seconds < 0.21 ? 0.2 * computeSawtooth(3000) : 0;
    const vowel = seconds >= 0.24 && seconds < 0.44 ? computeSawtooth(pitchHz) : 0;
    return Math.round((burst + vowel) * amplitude * 2 ** 23);
  });
  const wav = new WaveFile();
  wav.fromScratch(2, RECORDING_SAMPLE_RATE, '24', [channel, channel]);
  return wav.toBuffer();
}

const DEFAULT_RECORDING = createRecording();

/** Runs the command on a copy of the samples. An override of null omits that recording. */
function replaceVoice(recordingOverrides) {
  const projectDirectory = mkdtempSync(path.join(temporaryDirectory, 'project-'));
  for (const entry of ['assets/samples', 'data/samples.json']) {
    cpSync(path.join(PROJECT_DIRECTORY, entry), path.join(projectDirectory, entry), {
      recursive: true,
    });
  }
  const voiceDirectory = path.join(projectDirectory, 'recordings');
  mkdirSync(voiceDirectory);
  const recordings = {
    ...Object.fromEntries(BASE_NAMES.map((name) => [`${name}.wav`, DEFAULT_RECORDING])),
    ...recordingOverrides,
  };
  for (const [fileName, bytes] of Object.entries(recordings)) {
    if (bytes !== null) writeFileSync(path.join(voiceDirectory, fileName), bytes);
  }
  const { status, stderr } = spawnSync(
    'npm',
    ['run', '-s', 'build:samples', '--', '--voice', voiceDirectory, '--project', projectDirectory],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
  return { status, stderr, samples: readSamples(projectDirectory) };
}

const isVoiceSample = ({ layer }) => layer === 'voice';
const measurePitchHz = ({ signal }) =>
  Math.round(findPeakFrequencyHz(computeSpectrum(signal), 80, 200) / 10) * 10;
const listFileSizes = (samples) => samples.map(({ file, byteCount }) => [file, byteCount]);

describe('build:samples --voice with a recording of every syllable', () => {
  let result;
  beforeAll(() => {
    result = replaceVoice({ 'Ka 2.WAV': createRecording({ pitchHz: 150 }) });
  });

  test('succeeds', () => {
    expect(result.stderr).toBe('');
    expect(result.status).toBe(0);
  });

  test('derives four variants from a single take', () => {
    const variants = result.samples.filter(({ name }) => name === 'ṭa');

    expect(variants.map(measurePitchHz)).toEqual([120, 120, 120, 120]);
  });

  test('uses every take of a syllable, whatever the case of its file name', () => {
    const variants = result.samples.filter(({ name }) => name === 'ka');

    expect(variants.map(measurePitchHz)).toEqual([120, 150, 120, 150]);
  });

  test('stores each vowel onset within 4 ms', () => {
    const errorsSeconds = result.samples
      .filter(isVoiceSample)
      .map(({ signal, onsetSeconds }) => measureVowelOnsetSeconds(signal) - onsetSeconds);

    expect(measurePeak(errorsSeconds)).toBeLessThan(0.004);
  });

  test('shortens each 40 ms consonant to 30 ms', () => {
    const onsetsSeconds = result.samples.filter(isVoiceSample).map((sample) => sample.onsetSeconds);

    expect(onsetsSeconds).toEqual(Array(48).fill(0.03));
  });

  test('keeps the other layers', () => {
    const listOtherFiles = (samples) =>
      listFileSizes(samples.filter((sample) => !isVoiceSample(sample)));

    expect(listOtherFiles(result.samples)).toEqual(listOtherFiles(readSamples()));
  });
});

describe.each([
  ['a missing syllable', null, 'takes of "ta" (ta.wav, ta_2.wav, ...), got 0'],
  [
    'a silent recording',
    createRecording({ amplitude: 0 }),
    'ta.wav: peak level must be at least -50 dBFS',
  ],
  ['a file that is not WAV', 'not audio', 'ta.wav: Not a supported format'],
])('build:samples --voice with %s', (_, recording, expectedMessage) => {
  let result;
  beforeAll(() => {
    result = replaceVoice({ 'ta.wav': recording });
  });

  test('fails and names the cause', () => {
    expect(result.status).toBe(1);
    expect(result.stderr).toContain(expectedMessage);
  });

  test('changes no sample', () => {
    expect(listFileSizes(result.samples)).toEqual(listFileSizes(readSamples()));
  });
});
