import fs from 'node:fs';
import { parseArgs } from 'node:util';
import { WaveFile } from 'wavefile';
import { renderRequest } from './renderRequest';

const USAGE = 'Usage: npm run -s render -- REQUEST.json [--wav OUT.wav]';
const INT16_MAX = 32_767;

function readRequest(requestPath) {
  // TextDecoder drops the byte order mark that some editors write.
  const text = new TextDecoder().decode(fs.readFileSync(requestPath));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new SyntaxError(`${requestPath} is not valid JSON. ${error.message}`);
  }
}

function encodeWav({ left, right }, sampleRate) {
  const interleavedFrames = new Int16Array(2 * left.length);
  for (let index = 0; index < left.length; index++) {
    interleavedFrames[2 * index] = Math.round(left[index] * INT16_MAX);
    interleavedFrames[2 * index + 1] = Math.round(right[index] * INT16_MAX);
  }
  const wavFile = new WaveFile();
  wavFile.fromScratch(2, sampleRate, '16', interleavedFrames);
  return wavFile.toBuffer();
}

async function runRenderCommand() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { wav: { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);

  const { hits, audio, sampleRate } = await renderRequest(readRequest(positionals[0]), {
    hasAudio: values.wav !== undefined,
  });
  if (audio) fs.writeFileSync(values.wav, encodeWav(audio, sampleRate));
  if (hits.length > 0) console.log(hits.map((hit) => JSON.stringify(hit)).join('\n'));
}

runRenderCommand().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
