import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSync, traverse } from '@babel/core';
import { i18n } from '../src/locales/i18n';

const SOURCE_DIRECTORY = path.join(__dirname, '../src');
const PARSER_OPTIONS = { configFile: false, parserOpts: { plugins: ['jsx'] } };

export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** Stands for each `${expression}` of a template literal. */
export const WILDCARD = '*';

function flattenEntries(node, keyPath = []) {
  if (typeof node === 'string') return [[keyPath.join('.'), node]];
  return Object.entries(node).flatMap(([name, child]) => flattenEntries(child, [...keyPath, name]));
}

/** Returns the messages of `language` by full key, such as `music.beatCount_one`. */
export function getMessages(language) {
  return Object.fromEntries(flattenEntries(i18n.getResourceBundle(language, 'translation')));
}

function readStringLiterals(filePath) {
  const texts = [];
  const source = readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8');
  traverse(parseSync(source, PARSER_OPTIONS), {
    noScope: true,
    'StringLiteral|JSXText'({ node }) {
      texts.push(node.value);
    },
    TemplateLiteral({ node }) {
      texts.push(node.quasis.map((quasi) => quasi.value.cooked).join(WILDCARD));
    },
  });
  return texts.map((text) => ({ filePath, text }));
}

/** Returns the `{ filePath, text }` of each string in the app's code. `filePath` is relative to src/. */
export function listSourceStrings() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('.js') && !filePath.endsWith('.test.js'))
    .flatMap(readStringLiterals);
}
