import { useTranslation } from 'react-i18next';
import { formatTalaName, joinLabels } from '../../lib/labels';
import { COMMON_TALAS } from '../../lib/talas';
import { GestureDots } from '../GestureDots';
import { OptionRow } from './OptionRow';

/** The content of the tala picker. `onChange` receives `{ talaId, kalai }`; `onDone` follows a final choice. */
export function TalaOptions({ talaId, kalai, onChange, onDone }) {
  const { t } = useTranslation();
  return COMMON_TALAS.map((tala) => (
    <OptionRow
      key={tala.id}
      title={formatTalaName(t, tala.id)}
      detail={joinLabels(
        t('music.beatCount', { count: tala.beats }),
        tala.angas.map((anga) => anga.beats).join('+'),
      )}
      isSelected={tala.id === talaId}
      onPress={() => {
        onChange({ talaId: tala.id, kalai });
        onDone();
      }}
    >
      <GestureDots tala={tala} />
    </OptionRow>
  ));
}
