import { Portal } from '@gorhom/portal';
import { useEffect, useId, useState } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radii, spacing } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { useTranslator } from '../hooks/useTranslator';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useModalOverlay } from './OverlayHost';

const OPEN_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: 170, easing: Easing.in(Easing.quad) };
const DISMISS_DISTANCE = 80;

function SheetPanel({ isVisible, title, footer, onClose, onMountChange, children }) {
  const t = useTranslator();
  const { backHandler } = useServices();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useEffect(() => {
    openProgress.value = isVisible
      ? withTiming(1, OPEN_TIMING)
      : withTiming(0, CLOSE_TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(onMountChange, false);
        });
  }, [isVisible, onMountChange, openProgress]);

  useEffect(() => {
    if (!isVisible) return undefined;
    const subscription = backHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [backHandler, isVisible, onClose]);

  const dismissGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => {
      dragOffset.value = Math.max(0, translationY);
    })
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      dragOffset.value = withTiming(0);
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.value }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.value) * windowHeight + dragOffset.value }],
  }));

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={styles.overlay}
    >
      <Animated.View style={[styles.backdrop, backdropStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.layout, { paddingTop: insets.top + spacing.lg }]}
      >
        <Animated.View
          style={[
            styles.panel,
            !isVisible && styles.closingPanel,
            { paddingBottom: insets.bottom },
            panelStyle,
          ]}
        >
          <GestureDetector gesture={dismissGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <AppText variant="subtitle" role="heading" style={styles.title}>
                  {title}
                </AppText>
                <IconButton
                  isPlain
                  icon="close"
                  size="lg"
                  color={colors.bodyText}
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * A modal sheet with a `title`, scrolling `children` and an optional pinned `footer`. The children
 * mount when it opens. They render at the root, outside the screen's navigation context.
 */
export function BottomSheet({ isVisible, ...panelProps }) {
  // Stays true until the closing animation ends.
  const [isMounted, setIsMounted] = useState(isVisible);
  // The portal host renders its nodes as an array, where an unkeyed sheet would remount when another closes.
  const portalKey = useId();
  useModalOverlay(isMounted);
  if (isVisible && !isMounted) setIsMounted(true);
  if (!isMounted) return null;
  return (
    <Portal>
      <SheetPanel
        key={portalKey}
        isVisible={isVisible}
        onMountChange={setIsMounted}
        {...panelProps}
      />
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  layout: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.cardBackground,
  },
  // A second tap on a closing sheet must not repeat its action.
  closingPanel: { pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inactiveFill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, minWidth: 0, paddingVertical: 9 },
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineColor,
  },
});
