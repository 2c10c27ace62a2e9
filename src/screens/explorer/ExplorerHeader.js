import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/ScreenHeader';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useTranslator } from '../../hooks/useTranslator';
import { selectDraftRecord } from '../../store/explorerSelectors';
import { editUndone, selectIsDraftEmpty } from '../../store/explorerSlice';

export function ExplorerHeader({ onOpenSheet }) {
  const t = useTranslator();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const canUndo = useSelector((state) => state.explorer.undoStack.length > 0);
  const isEmpty = useSelector(selectIsDraftEmpty);
  const record = useSelector(selectDraftRecord);

  return (
    <TabHeader title={t('common.tabs.Explorer')}>
      <IconButton
        icon="arrow-undo-outline"
        label={t('explorer.undo')}
        isDisabled={!canUndo}
        onPress={() => dispatch(editUndone())}
      />
      <IconButton
        icon="library-outline"
        label={t('explorer.library.title')}
        onPress={() => openScreen('PhraseLibrary')}
      />
      <Button
        isCompact
        variant="accent"
        title={t('common.save')}
        isDisabled={isEmpty}
        onPress={() => onOpenSheet(record ? 'saveChoice' : 'saveName')}
      />
    </TabHeader>
  );
}
