// In a browser a worklet can call any function. On a phone it runs in the UI runtime, where calling
// a function that is not a worklet crashes the app.
import fs from 'node:fs';
import path from 'node:path';
import { parseSync, transformSync, traverse } from '@babel/core';
import { PROJECT_ROOT } from './expoCommands';

const WORKLET_PACKAGES = ['react-native-reanimated', 'react-native-worklets'];
const HOST_FUNCTIONS = ['getPlayhead'];
const BABEL_OPTIONS = { configFile: false, parserOpts: { plugins: ['jsx'] } };

/** Returns the names of the functions in `source` that exist in the UI runtime. */
function listWorkletNames(source) {
  const names = [];
  traverse(parseSync(source, BABEL_OPTIONS), {
    ImportSpecifier({ node, parent }) {
      if (WORKLET_PACKAGES.includes(parent.source.value)) names.push(node.local.name);
    },
    DirectiveLiteral(directive) {
      if (directive.node.value !== 'worklet') return;
      names.push(directive.findParent(({ node }) => node.id).node.id.name);
    },
  });
  return names;
}

/** Returns the code that the Worklets Babel plugin extracts from a file for the UI runtime. */
function extractWorkletCode({ filename, source }) {
  const plugins = ['react-native-worklets/plugin'];
  const { ast } = transformSync(source, { ...BABEL_OPTIONS, filename, plugins, ast: true });
  const codeStrings = [];
  traverse(ast, {
    VariableDeclarator({ node }) {
      if (!node.id.name?.endsWith('_init_data')) return;
      codeStrings.push(node.init.properties.find(({ key }) => key.name === 'code').value.value);
    },
  });
  return codeStrings;
}

/** Returns the captured variables that `workletCode` calls. */
function listCapturedCallees(workletCode) {
  const names = [];
  traverse(parseSync(workletCode, BABEL_OPTIONS), {
    CallExpression({ node, scope }) {
      const declarator = scope.getBinding(node.callee.name)?.path.node;
      if (declarator?.init?.property?.name === '__closure') names.push(node.callee.name);
    },
  });
  return names;
}

function findUnsafeCalls(files) {
  const safeNames = [...HOST_FUNCTIONS, ...files.flatMap(({ source }) => listWorkletNames(source))];
  return files.flatMap((file) =>
    extractWorkletCode(file)
      .flatMap(listCapturedCallees)
      .filter((name) => !safeNames.includes(name))
      .map((name) => `${path.basename(file.filename)}: ${name}`),
  );
}

function readAppFiles() {
  const sourceDirectory = path.join(PROJECT_ROOT, 'src');
  return fs
    .readdirSync(sourceDirectory, { recursive: true })
    .filter((relativePath) => /(?<!\.test)\.js$/.test(relativePath))
    .map((relativePath) => path.join(sourceDirectory, relativePath))
    .map((filename) => ({ filename, source: fs.readFileSync(filename, 'utf8') }));
}

test('detects a plain function that an animated style calls', () => {
  const source = 'const halve = (x) => x / 2; useAnimatedStyle(() => ({ opacity: halve(1) }));';

  expect(findUnsafeCalls([{ filename: __filename, source }])).toEqual(['worklets.test.js: halve']);
});

test('the app’s worklets call only functions that exist in the UI runtime', () => {
  expect(findUnsafeCalls(readAppFiles())).toEqual([]);
});
