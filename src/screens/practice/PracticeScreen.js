import { useState } from 'react';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { useTranslator } from '../../hooks/useTranslator';
import { PracticeDisplay } from './PracticeDisplay';
import { PracticeOptions } from './PracticeOptions';
import { PracticePickers } from './PracticePickers';
import { PracticeTransport } from './PracticeTransport';
import { PresetActions } from './PresetActions';
import { TrainerRow } from './trainer/TrainerRow';
import { TrainerSheet } from './trainer/TrainerSheet';

export function PracticeScreen() {
  const t = useTranslator();
  const [isTrainerOpen, setIsTrainerOpen] = useState(false);
  const openTrainer = () => setIsTrainerOpen(true);

  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.Practice')}>
          <PresetActions />
        </TabHeader>
      }
      footer={<PracticeTransport />}
    >
      <ScreenScrollView testID="practice-content">
        <PracticeDisplay />
        <PracticePickers onOpenTrainer={openTrainer} />
        <PracticeOptions />
        <TrainerRow onPress={openTrainer} />
      </ScreenScrollView>
      <TrainerSheet isVisible={isTrainerOpen} onClose={() => setIsTrainerOpen(false)} />
    </Screen>
  );
}
