import { useDispatch } from 'react-redux';
import { formatPhraseText } from '../lib/phrase/text/phraseText';
import { toastShown } from '../store/toastsSlice';
import { useServices } from './useServices';
import { useTranslator } from './useTranslator';

/** Returns `sharePhrase(phrase, name)`, which opens the system share sheet with the phrase as text. */
export function useSharePhrase() {
  const t = useTranslator();
  const { share } = useServices();
  const dispatch = useDispatch();
  return async (phrase, name) => {
    const message = formatPhraseText(phrase, name);
    try {
      await share.share({ message });
    } catch {
      dispatch(toastShown({ message: t('explorer.toasts.shareFailed') }));
    }
  };
}
