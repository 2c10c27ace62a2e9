import path from 'node:path';
import { PROJECT_ROOT, runAutolinking } from './expoCommands';

function findEngineModule(platform) {
  const { modules } = runAutolinking('resolve', platform);
  return modules.find(({ packageName }) => packageName === 'tala-engine');
}

test('links the TalaEngine pod from the directory that holds the C++ sources', () => {
  expect(findEngineModule('apple').pods).toEqual([
    { podName: 'TalaEngine', podspecDir: path.join(PROJECT_ROOT, 'modules/tala-engine') },
  ]);
});

test('links the Android package that registers the module', () => {
  const [project] = findEngineModule('android').projects;

  expect(project.packages).toEqual(['app.samam.talaengine.TalaEnginePackage']);
});

test.each(['ios', 'android'])('does not link the module twice on %s', (platform) => {
  const { dependencies } = runAutolinking('react-native-config', platform);

  expect(dependencies).not.toHaveProperty('tala-engine');
});
