import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { writeWavFile } from './audioFiles';

/** Returns the ASCII form of a sample name, for ids and file names. */
export function getAsciiName(name) {
  return name.replace('ṭ', 'tt');
}

function createManifestEntry({ layer, name, variant, onsetMs, pitchHz }) {
  const baseName = `${getAsciiName(name)}_${variant}`;
  return {
    id: `${layer}_${baseName}`,
    layer,
    name,
    variant,
    file: `${layer}/${baseName}.wav`,
    onsetSeconds: Number((onsetMs / 1000).toFixed(4)),
    pitchHz: pitchHz === null ? null : Number(pitchHz.toFixed(3)),
  };
}

/**
 * Replaces the files and manifest entries of each layer that occurs in `samples`, and keeps the
 * other layers. A sample is `{ layer, name, variant, signal, onsetMs, pitchHz }`.
 */
export function writeSamples(samples, projectDirectory) {
  const sampleDirectory = path.join(projectDirectory, 'assets/samples');
  const manifestPath = path.join(projectDirectory, 'data/samples.json');
  const layers = new Set(samples.map(({ layer }) => layer));
  const keptEntries = JSON.parse(readFileSync(manifestPath, 'utf8')).filter(
    ({ layer }) => !layers.has(layer),
  );

  for (const layer of layers) {
    rmSync(path.join(sampleDirectory, layer), { recursive: true, force: true });
    mkdirSync(path.join(sampleDirectory, layer), { recursive: true });
  }
  const entries = samples.map(createManifestEntry);
  entries.forEach(({ file }, index) => {
    writeWavFile(path.join(sampleDirectory, file), samples[index].signal);
  });
  writeFileSync(manifestPath, `${JSON.stringify([...entries, ...keptEntries], null, 2)}\n`);
}
