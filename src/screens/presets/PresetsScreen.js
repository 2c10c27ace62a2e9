import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { EmptyListView } from '../../components/EmptyListView';
import { GestureDots } from '../../components/GestureDots';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { RecordList } from '../../components/records/RecordList';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useTranslator } from '../../hooks/useTranslator';
import { formatPresetSummary } from '../../lib/setupLabels';
import { getTala } from '../../lib/talas';
import { loadPreset, presetLibrary } from '../../store/presetsSlice';

function renderPreview({ config }) {
  return <GestureDots tala={getTala({ talaId: config.talaId })} />;
}

export function PresetsScreen() {
  const t = useTranslator();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();

  const openPreset = useCallback(
    (preset) => {
      dispatch(loadPreset(preset));
      openScreen('Practice');
    },
    [dispatch, openScreen],
  );

  return (
    <Screen header={<StackHeader title={t('presets.title')} />}>
      <RecordList
        library={presetLibrary}
        formatSummary={formatPresetSummary}
        renderPreview={renderPreview}
        onOpen={openPreset}
        emptyView={
          <EmptyListView
            icon="bookmark-outline"
            title={t('presets.empty')}
            detail={t('presets.emptyDetail')}
            action={{ title: t('presets.openPractice'), onPress: () => openScreen('Practice') }}
          />
        }
      />
    </Screen>
  );
}
