import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { joinLabels } from '../../lib/labels';
import { formatSpan, formatTotalUnits } from '../../lib/phrase/phraseLabels';
import { AppText } from '../AppText';

/** "16 units · half a cycle · 4 beats". */
export function PhraseSummary({ phrase }) {
  const { t } = useTranslation();
  return (
    <AppText testID="phrase-summary" variant="heading">
      {formatTotalUnits(t, phrase)}
      <AppText variant="secondary" color={colors.bodyText}>
        {joinLabels('', formatSpan(t, phrase))}
      </AppText>
    </AppText>
  );
}
