import { useTranslator } from '../../hooks/useTranslator';
import { describeLanding } from '../../lib/phrase/phraseLabels';
import { Notice } from '../Notice';

/** Says where `phrase` lands. With `onFix`, a miss offers Fix. `isWarningOnly` hides a success. */
export function LandingNotice({ phrase, isWarningOnly = false, onFix }) {
  const t = useTranslator();
  if (phrase.items.length === 0) return null;

  const { isOnTarget, title, detail } = describeLanding(t, phrase);
  if (isWarningOnly && isOnTarget) return null;

  const fixAction = { title: t('explorer.fix.action'), onPress: onFix };
  return (
    <Notice
      variant={isOnTarget ? 'success' : 'warning'}
      title={title}
      detail={detail}
      action={onFix && !isOnTarget ? fixAction : undefined}
    />
  );
}
