import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { useTranslator } from '../../hooks/useTranslator';
import { HandSizeRow } from './HandSizeRow';
import { LanguageRow } from './LanguageRow';
import { useSetting } from './useSetting';

export function DisplaySection() {
  const t = useTranslator();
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
