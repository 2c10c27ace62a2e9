import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { usePlayhead } from '../../hooks/usePlayhead';
import { PracticeDisplay } from './PracticeDisplay';
import { PracticeOptions } from './PracticeOptions';
import { PracticePickers } from './PracticePickers';
import { PracticeTransport } from './PracticeTransport';

export function PracticeScreen() {
  const { t } = useTranslation();
  const playhead = usePlayhead('practice');
  return (
    <Screen header={<TabHeader title={t('common.tabs.Practice')} />} footer={<PracticeTransport />}>
      <ScreenScrollView testID="practice-content">
        <PracticeDisplay playhead={playhead} />
        <PracticePickers />
        <PracticeOptions />
      </ScreenScrollView>
    </Screen>
  );
}
