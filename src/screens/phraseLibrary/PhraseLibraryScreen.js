import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { EmptyListView } from '../../components/EmptyListView';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { CycleStrip } from '../../components/phrase/CycleStrip';
import { RecordList } from '../../components/records/RecordList';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useSharePhrase } from '../../hooks/useSharePhrase';
import { useTranslator } from '../../hooks/useTranslator';
import { formatPhraseSummary } from '../../lib/phrase/phraseLabels';
import { openPhrase } from '../../store/explorerThunks';
import { phraseLibrary } from '../../store/phrasesSlice';

function renderPreview(record) {
  return <CycleStrip phrase={record} hasLabels={false} />;
}

export function PhraseLibraryScreen() {
  const t = useTranslator();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const sharePhrase = useSharePhrase();

  const openRecord = useCallback(
    (record) => {
      dispatch(openPhrase({ phrase: record, name: record.name, recordId: record.id }));
      openScreen('Explorer');
    },
    [dispatch, openScreen],
  );
  const shareAction = {
    icon: 'share-outline',
    title: t('explorer.menu.share'),
    onPress: (record) => sharePhrase(record, record.name),
  };

  const header = (
    <StackHeader title={t('explorer.library.title')}>
      <IconButton
        icon="create-outline"
        label={t('explorer.import.title')}
        onPress={() => openScreen('PhraseImport')}
      />
    </StackHeader>
  );
  const emptyView = (
    <EmptyListView
      icon="library-outline"
      title={t('explorer.library.emptyTitle')}
      detail={t('explorer.library.emptyDetail')}
      action={{ title: t('explorer.library.emptyAction'), onPress: () => openScreen('Explorer') }}
    />
  );
  return (
    <Screen header={header}>
      <RecordList
        canDuplicate
        library={phraseLibrary}
        formatSummary={formatPhraseSummary}
        renderPreview={renderPreview}
        onOpen={openRecord}
        extraActions={[shareAction]}
        emptyView={emptyView}
      />
    </Screen>
  );
}
