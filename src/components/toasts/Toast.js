import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useDispatch } from 'react-redux';
import { UNDO_TIMEOUT_MS } from '../../constants/limits';
import { colors, FLOATING_SHADOW, radii, spacing } from '../../constants/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { isUndoable, toastDismissed, undoToast } from '../../store/toastsSlice';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

const ENTRY_TIMING = { duration: 160 };
const COUNTDOWN_TIMING = { duration: UNDO_TIMEOUT_MS, easing: Easing.linear };

/** A message that dismisses itself UNDO_TIMEOUT_MS after it mounts, also while `isHidden`. */
export function Toast({ toast, isHidden }) {
  const { id, message } = toast;
  const t = useTranslator();
  const dispatch = useDispatch();
  const entryProgress = useSharedValue(0);
  const remainingFraction = useSharedValue(1);

  const announcement = isUndoable(toast) ? `${message}. ${t('storage.toasts.undo')}` : message;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
    entryProgress.value = withTiming(1, ENTRY_TIMING);
    remainingFraction.value = withTiming(0, COUNTDOWN_TIMING);
    const timeoutId = setTimeout(() => dispatch(toastDismissed(id)), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, entryProgress, id, announcement, remainingFraction]);

  const entryStyle = useAnimatedStyle(() => ({
    opacity: entryProgress.value,
    transform: [{ translateY: (1 - entryProgress.value) * spacing.sm }],
  }));
  const countdownStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: remainingFraction.value }],
  }));

  return (
    <Animated.View
      testID="toast"
      style={[
        styles.toast,
        !isUndoable(toast) && styles.plainToast,
        isHidden && styles.hiddenToast,
        entryStyle,
      ]}
    >
      <AppText variant="value" weight="regular" maxFontSizeMultiplier={1.3} style={styles.message}>
        {message}
      </AppText>
      {isUndoable(toast) && (
        <>
          <Button
            isCompact
            variant="text"
            title={t('storage.toasts.undo')}
            label={t('storage.toasts.undoLabel', { message })}
            onPress={() => dispatch(undoToast(id))}
          />
          <IconButton
            isPlain
            icon="close"
            color={colors.bodyText}
            label={t('storage.toasts.dismissLabel', { message })}
            onPress={() => dispatch(toastDismissed(id))}
          />
          <Animated.View style={[styles.countdown, countdownStyle]} />
        </>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    paddingLeft: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inactiveFill,
    backgroundColor: colors.outlineColor,
    boxShadow: FLOATING_SHADOW,
  },
  // It has no button, so touches reach the controls under it.
  plainToast: { paddingRight: spacing.lg, pointerEvents: 'none' },
  hiddenToast: { display: 'none' },
  message: { flex: 1, minWidth: 0, paddingVertical: 14 },
  countdown: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    height: 3,
    transformOrigin: 'left',
    backgroundColor: colors.actionFill,
  },
});
