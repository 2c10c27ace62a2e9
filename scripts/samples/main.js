// Usage: npm run build:samples [-- --voice DIRECTORY] [--project DIRECTORY]. See docs/sounds.md.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { buildClickSamples } from './buildClickSamples';
import { buildTablaSamples } from './buildTablaSamples';
import { buildDroneSamples } from './drone/buildDroneSamples';
import { buildVoiceSamples } from './voice/buildVoiceSamples';
import { readDirectoryTakes } from './voice/directoryTakes';
import { readKlettresTakes } from './voice/klettresTakes';
import { writeSamples } from './writeSamples';

const OPTIONS = {
  voice: { type: 'string' },
  project: { type: 'string', default: path.resolve(__dirname, '../..') },
};

function buildSamples(voiceDirectory) {
  if (voiceDirectory !== undefined) {
    return buildVoiceSamples((syllableId) => readDirectoryTakes(voiceDirectory, syllableId));
  }
  return [
    ...buildVoiceSamples(readKlettresTakes),
    ...buildTablaSamples(),
    ...buildClickSamples(),
    ...buildDroneSamples(),
  ];
}

try {
  const { values } = parseArgs({ options: OPTIONS });
  const samples = buildSamples(values.voice);
  writeSamples(samples, values.project);
  console.log(`Wrote ${samples.length} files to assets/samples and updated data/samples.json.`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
