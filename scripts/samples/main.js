import path from 'node:path';
import { buildClickSamples } from './buildClickSamples';
import { buildTablaSamples } from './buildTablaSamples';
import { buildDroneSamples } from './drone/buildDroneSamples';
import { buildVoiceSamples } from './voice/buildVoiceSamples';
import { readKlettresTakes } from './voice/klettresTakes';
import { writeSamples } from './writeSamples';

const samples = [
  ...buildVoiceSamples(readKlettresTakes),
  ...buildTablaSamples(),
  ...buildClickSamples(),
  ...buildDroneSamples(),
];
writeSamples(samples, path.resolve(__dirname, '../..'));
console.log(`Wrote ${samples.length} samples.`);
