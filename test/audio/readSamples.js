import { readFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns the entries of data/samples.json, each with its file's format, size and signal. */
export function readSamples(projectDirectory = PROJECT_DIRECTORY) {
  const manifest = JSON.parse(readFileSync(path.join(projectDirectory, 'data/samples.json')));
  return manifest.map((entry) => {
    const bytes = readFileSync(path.join(projectDirectory, 'assets/samples', entry.file));
    const wav = new WaveFile(bytes);
    const pcmValues = new Int16Array(new Uint8Array(wav.data.samples).buffer);
    const signal = new Float32Array(pcmValues).map((value) => value / 32768);
    return { ...entry, format: wav.fmt, byteCount: bytes.length, signal };
  });
}
