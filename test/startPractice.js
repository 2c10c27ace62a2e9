import { playbackRequested } from '../src/store/playbackSlice';
import { practiceChanged } from '../src/store/practiceSlice';
import { settingsChanged } from '../src/store/settingsSlice';
import { trainerOptionChanged } from '../src/store/trainerSlice';
import { createTestStore, waitForPendingPromises } from './createTestStore';

/**
 * Launches a test store and plays Practice. `config` and `settings` override the defaults;
 * `trainer` turns on the options it names, with the given fields.
 */
export async function startPractice({ config = {}, settings = {}, trainer = {} } = {}) {
  const app = await createTestStore();
  app.store.dispatch(practiceChanged(config));
  app.store.dispatch(settingsChanged(settings));
  for (const [name, fields] of Object.entries(trainer)) {
    app.store.dispatch(trainerOptionChanged({ name, changes: { isOn: true, ...fields } }));
  }
  app.store.dispatch(playbackRequested('practice'));
  await waitForPendingPromises();
  return { ...app, getHits: (layer) => app.device.getHits().filter((hit) => hit.layer === layer) };
}
