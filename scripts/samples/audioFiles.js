import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { mixSignals, SAMPLE_RATE } from './dsp/signal';

/** Decodes an Ogg Vorbis or FLAC file with SoX. `speed` scales pitch and tempo together. */
export function decodeCompressedFile(filePath, speed = 1) {
  const output = ['--type', 'f32', '--channels', '1', '--rate', `${SAMPLE_RATE}`, '-'];
  // Resampling a full-scale source overshoots, and SoX clips at full scale.
  const input = ['--volume', '0.5', filePath];
  const bytes = execFileSync('sox', [...input, ...output, 'speed', `${speed}`]);
  return new Float32Array(Uint8Array.from(bytes).buffer);
}

/** Reads a PCM or floating-point WAV file of any rate, bit depth and channel count as a signal. */
export function readWavFile(filePath) {
  const wav = new WaveFile(readFileSync(filePath));
  wav.toBitDepth('32f');
  if (wav.fmt.sampleRate !== SAMPLE_RATE) wav.toSampleRate(SAMPLE_RATE);
  return mixSignals([wav.getSamples(false, Float32Array)].flat());
}

export function writeWavFile(filePath, signal) {
  const wav = new WaveFile();
  const pcmValues = Int16Array.from(signal, (value) => Math.round(value * 32767));
  wav.fromScratch(1, SAMPLE_RATE, '16', pcmValues);
  writeFileSync(filePath, wav.toBuffer());
}
