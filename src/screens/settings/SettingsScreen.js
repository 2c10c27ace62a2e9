import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePlayback } from '../../hooks/usePlayback';
import { useTranslator } from '../../hooks/useTranslator';
import { stopAudition } from '../../store/auditionSlice';
import { DisplaySection } from './DisplaySection';
import { DronePitchSection } from './DronePitchSection';
import { MixerSection } from './MixerSection';

function SettingsHeader() {
  const t = useTranslator();
  const { isActive, stopPlayback } = usePlayback('audition');
  return (
    <TabHeader title={t('common.tabs.Settings')}>
      {isActive && (
        <Button
          isCompact
          variant="accent"
          icon="stop"
          title={t('playback.stop')}
          onPress={stopPlayback}
        />
      )}
    </TabHeader>
  );
}

export function SettingsScreen() {
  const t = useTranslator();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();

  const stopAuditionOnBlur = useCallback(() => () => dispatch(stopAudition()), [dispatch]);
  useFocusEffect(stopAuditionOnBlur);

  return (
    <Screen header={<SettingsHeader />}>
      <ScreenScrollView>
        <MixerSection />
        <DronePitchSection />
        <DisplaySection />
        <RowGroup>
          <MenuRow
            hasChevron
            title={t('settings.about.title')}
            onPress={() => openScreen('About')}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
