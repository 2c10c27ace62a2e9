import { getMessages, listSourceStrings, PLURAL_SUFFIX, WILDCARD } from '../../test/locales';
import { en } from './en';

const definedKeys = Object.keys(getMessages('en')).map((key) => key.replace(PLURAL_SUFFIX, ''));

const keyReferences = listSourceStrings().filter(({ text }) =>
  Object.keys(en).some((fileName) => text.startsWith(`${fileName}.`)),
);

/** A template such as `explorer.landing.${target}` also refers to the keys nested below its matches. */
function listReferencedKeys({ text }) {
  if (!text.includes(WILDCARD)) return definedKeys.filter((key) => key === text);
  const pattern = new RegExp(
    `^${text.replaceAll('.', '\\.').replaceAll(WILDCARD, '[^.]+')}($|\\.)`,
  );
  return definedKeys.filter((key) => pattern.test(key));
}

test('every key that the code refers to is defined', () => {
  expect(keyReferences.filter((reference) => listReferencedKeys(reference).length === 0)).toEqual(
    [],
  );
});

test('the code refers to every defined key', () => {
  const referencedKeys = new Set(keyReferences.flatMap(listReferencedKeys));

  expect(definedKeys.filter((key) => !referencedKeys.has(key))).toEqual([]);
});
