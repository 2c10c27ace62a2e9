import { usePlayback } from '../../hooks/usePlayback';
import { useTranslator } from '../../hooks/useTranslator';
import { Notice } from '../Notice';

/** Says why `source` is silent after an interruption or a failure. */
export function PlaybackNotice({ source }) {
  const t = useTranslator();
  const { status, startPlayback } = usePlayback(source);

  if (status === 'paused') {
    return (
      <Notice
        variant="warning"
        icon="pause-circle"
        title={t('playback.paused.title')}
        detail={t('playback.paused.detail')}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Notice
        variant="error"
        title={t('playback.failed.title')}
        detail={t('playback.failed.detail')}
        action={{ title: t('common.retry'), onPress: startPlayback }}
      />
    );
  }
  return null;
}
