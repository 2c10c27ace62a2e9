import { readdirSync } from 'node:fs';
import path from 'node:path';
import { readWavFile } from '../audioFiles';
import { applyZeroPhaseHighPass } from '../dsp/filters';
import { convertFramesToMs, measurePeakDb, sliceSignal } from '../dsp/signal';
import { VARIANT_COUNT } from '../variants';
import { getAsciiName } from '../writeSamples';
import { detectCutPoints } from './detectCutPoints';

// Below the fundamental of a low male voice.
const RUMBLE_CUTOFF_HZ = 70;
const MAX_RECORDING_MS = 5000;
const MIN_PEAK_DB = -50;
const MIN_VOWEL_MS = 80;
// 48 syllables of this length, with the other layers, stay within the 6 MB budget.
const MAX_SYLLABLE_MS = 450;

const parseTakeNumber = (fileName) => Number(fileName.replace(/\D/g, ''));

function readTake(filePath, syllableId) {
  const recording = readWavFile(filePath);
  const durationMs = Math.round(convertFramesToMs(recording.length));
  if (durationMs > MAX_RECORDING_MS) {
    throw new Error(`duration must be at most ${MAX_RECORDING_MS} ms, got ${durationMs} ms`);
  }
  const signal = applyZeroPhaseHighPass(recording, RUMBLE_CUTOFF_HZ);
  const peakDb = Math.round(measurePeakDb(signal));
  if (peakDb < MIN_PEAK_DB) {
    throw new Error(`peak level must be at least ${MIN_PEAK_DB} dBFS, got ${peakDb} dBFS`);
  }
  const { startMs, vowelMs, endMs } = detectCutPoints(signal, syllableId);
  if (endMs - vowelMs < MIN_VOWEL_MS) {
    throw new Error(`vowel must last at least ${MIN_VOWEL_MS} ms, got ${endMs - vowelMs} ms`);
  }
  return {
    signal: sliceSignal(signal, startMs, Math.min(endMs, startMs + MAX_SYLLABLE_MS)),
    onsetMs: vowelMs - startMs,
  };
}

/** Returns the syllable's takes, each `{ signal, onsetMs }`, from NAME.wav and NAME_N.wav files. */
export function readDirectoryTakes(directory, syllableId) {
  const baseName = getAsciiName(syllableId);
  const fileNamePattern = new RegExp(`^(${baseName}|${syllableId})[ _-]?\\d*\\.wav$`, 'i');
  const fileNames = readdirSync(directory)
    .filter((fileName) => fileNamePattern.test(fileName.normalize('NFC')))
    .sort((first, second) => parseTakeNumber(first) - parseTakeNumber(second));
  if (fileNames.length < 1 || fileNames.length > VARIANT_COUNT) {
    throw new Error(
      `${directory} must hold 1 to ${VARIANT_COUNT} takes of "${syllableId}" ` +
        `(${baseName}.wav, ${baseName}_2.wav, ...), got ${fileNames.length}`,
    );
  }
  return fileNames.map((fileName) => {
    try {
      return readTake(path.join(directory, fileName), syllableId);
    } catch (error) {
      throw new Error(`${fileName}: ${error.message}`, { cause: error });
    }
  });
}
