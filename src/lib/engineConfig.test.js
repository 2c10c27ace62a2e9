import { createConfig } from '../../test/createConfig';
import { engineConfigSchema, isRecitationDense } from './engineConfig';
import { parseWithSchema } from './validation';

test.each([
  [{ tempoBpm: 0 }, 'tempoBpm is 0'],
  [{ tempoBpm: 241 }, 'tempoBpm is 241'],
  [{ tempoBpm: NaN }, 'tempoBpm is NaN'],
  [{ tempoBpm: '60' }, 'tempoBpm is "60"'],
  [{ nadai: 0 }, 'nadai is 0'],
  [{ phraseLength: 17 }, 'phraseLength is 17'],
  [{ talaId: 'teental' }, 'talaId is "teental"'],
])('rejects %p with the field and value', (overrides, expected) => {
  expect(() => parseWithSchema(engineConfigSchema, createConfig(overrides))).toThrow(expected);
});

test('kalai defaults to 1', () => {
  expect(parseWithSchema(engineConfigSchema, createConfig({ kalai: undefined })).kalai).toBe(1);
});

test.each([
  [150, false],
  [151, true],
])('4 pulses per beat at %i BPM has isDense %s', (tempoBpm, expected) => {
  expect(isRecitationDense(4, tempoBpm)).toBe(expected);
});
