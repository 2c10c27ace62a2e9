import { namedRecordSchema } from '../lib/namedRecords';
import { phraseSchema } from '../lib/phrase/phrase';
import { createRecordLibrary } from './createRecordLibrary';

export const phraseLibrary = createRecordLibrary({
  name: 'phrases',
  recordSchema: namedRecordSchema.extend({
    ...phraseSchema.shape,
    items: phraseSchema.shape.items.min(1),
  }),
});

export const selectPhraseCount = (state) => phraseLibrary.selectRecords(state).length;
