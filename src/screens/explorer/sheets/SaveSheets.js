import { randomUUID } from 'expo-crypto';
import { useDispatch, useSelector } from 'react-redux';
import { BottomSheet } from '../../../components/BottomSheet';
import { MenuRow } from '../../../components/MenuRow';
import { RowGroup } from '../../../components/RowGroup';
import { NameSheet } from '../../../components/records/NameSheet';
import { useTranslator } from '../../../hooks/useTranslator';
import { formatDefaultName } from '../../../lib/phrase/phraseLabels';
import { selectDraftName, selectDraftRecord } from '../../../store/explorerSelectors';
import { selectDraft } from '../../../store/explorerSlice';
import { saveDraft } from '../../../store/explorerThunks';
import { phraseLibrary } from '../../../store/phrasesSlice';

/** `saveChoice` asks whether to overwrite the draft's saved phrase; `saveName` saves a new one. */
export function SaveSheets({ sheetName, onOpenSheet, onClose }) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const record = useSelector(selectDraftRecord);
  const name = useSelector(selectDraftName);
  const defaultName = useSelector((state) =>
    sheetName === 'saveName' ? formatDefaultName(t, selectDraft(state)) : '',
  );
  const title = t('explorer.save.title');

  return (
    <>
      <BottomSheet title={title} isVisible={sheetName === 'saveChoice'} onClose={onClose}>
        <RowGroup>
          <MenuRow
            icon="save-outline"
            title={t('explorer.save.update', { name })}
            onPress={() => {
              dispatch(saveDraft(record.id, name));
              onClose();
            }}
          />
          <MenuRow
            hasChevron
            icon="duplicate-outline"
            title={t('explorer.save.create')}
            onPress={() => onOpenSheet('saveName')}
          />
        </RowGroup>
      </BottomSheet>
      <NameSheet
        title={title}
        isVisible={sheetName === 'saveName'}
        initialName={name ?? defaultName}
        library={phraseLibrary}
        onSubmit={(newName) => dispatch(saveDraft(randomUUID(), newName))}
        onClose={onClose}
      />
    </>
  );
}
