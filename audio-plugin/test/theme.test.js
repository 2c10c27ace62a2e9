import fs from 'node:fs';
import path from 'node:path';
import { colors } from '../../src/constants/theme';

test("the panel's colours equal the app's colours of the same name", () => {
  const header = fs.readFileSync(path.join(__dirname, '../src/editor/Theme.h'), 'utf8');

  const panelColors = [...header.matchAll(/Colour k(\w)(\w+)\{0xFF(\w{6})\}/g)].map(
    ([, initial, rest, hexDigits]) => [initial.toLowerCase() + rest, `#${hexDigits}`],
  );

  expect(panelColors).toContainEqual(['actionFill', colors.actionFill]);
  expect(colors).toMatchObject(Object.fromEntries(panelColors));
});
