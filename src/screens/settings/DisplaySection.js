import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { HandSizeRow } from './HandSizeRow';
import { LanguageRow } from './LanguageRow';
import { useSetting } from './useSetting';

export function DisplaySection() {
  const { t } = useTranslation();
  const [isHapticOn, changeHaptic] = useSetting('hapticOn');
  return (
    <>
      <SectionLabel title={t('settings.display')} />
      <RowGroup>
        <HandSizeRow />
        <SwitchRow title={t('settings.haptic')} isOn={isHapticOn} onChange={changeHaptic} />
        <LanguageRow />
      </RowGroup>
    </>
  );
}
