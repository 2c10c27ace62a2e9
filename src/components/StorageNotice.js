import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { spacing } from '../constants/theme';
import { useTranslator } from '../hooks/useTranslator';
import { storageRetryRequested } from '../store/persistence/startPersistence';
import { damageAcknowledged, selectStorageProblem } from '../store/persistence/storageSlice';
import { Notice } from './Notice';

const RETRY_BUTTON = { titleKey: 'common.retry', createAction: storageRetryRequested };

const NOTICES = {
  readFailed: { variant: 'error', button: RETRY_BUTTON },
  writeFailed: { variant: 'error', button: RETRY_BUTTON },
  sizeExceeded: { variant: 'error' },
  newerVersion: { variant: 'error' },
  damaged: {
    variant: 'warning',
    button: { titleKey: 'storage.damaged.acknowledge', createAction: damageAcknowledged },
  },
};

/** Says that changes are not being saved, or that stored data was damaged. Otherwise empty. */
export function StorageNotice() {
  const t = useTranslator();
  const dispatch = useDispatch();
  const problem = useSelector(selectStorageProblem);
  if (!problem) return null;

  const { variant, button } = NOTICES[problem.type];
  const names = problem.keys.map((key) => t(`storage.keys.${key}`)).join(', ');
  return (
    <Notice
      variant={variant}
      title={t(`storage.${problem.type}.title`)}
      detail={t(`storage.${problem.type}.detail`, { names })}
      action={
        button && { title: t(button.titleKey), onPress: () => dispatch(button.createAction()) }
      }
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
