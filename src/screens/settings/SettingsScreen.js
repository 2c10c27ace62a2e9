import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePlayback } from '../../hooks/usePlayback';
import { stopAudition } from '../../store/auditionSlice';
import { DronePitchSection } from './DronePitchSection';
import { HandSizeRow } from './HandSizeRow';
import { LanguageRow } from './LanguageRow';
import { MixerSection } from './MixerSection';
import { useSetting } from './useSetting';

function SettingsHeader() {
  const { t } = useTranslation();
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
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const [isHapticOn, changeHaptic] = useSetting('hapticOn');

  const stopAuditionOnBlur = useCallback(() => () => dispatch(stopAudition()), [dispatch]);
  useFocusEffect(stopAuditionOnBlur);

  return (
    <Screen header={<SettingsHeader />}>
      <ScreenScrollView>
        <MixerSection />
        <DronePitchSection />
        <SectionLabel title={t('settings.display')} />
        <RowGroup>
          <HandSizeRow />
          <SwitchRow title={t('settings.haptic')} isOn={isHapticOn} onChange={changeHaptic} />
          <LanguageRow />
        </RowGroup>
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
