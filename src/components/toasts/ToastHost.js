import { Portal } from '@gorhom/portal';
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { spacing } from '../../constants/theme';
import { Toast } from './Toast';

const MAX_VISIBLE_TOAST_COUNT = 3;

const SetToastAreaHeightContext = createContext(null);

/** Keeps toasts within `height` points of the top of the app. A null `height` changes nothing. */
export function useToastArea(height) {
  const setAreaHeight = useContext(SetToastAreaHeightContext);
  useEffect(() => {
    if (height !== null) setAreaHeight(height);
  }, [height, setAreaHeight]);
}

/** Draws the store's toasts above `children`, newest lowest. Must be inside OverlayHost. */
export function ToastHost({ children }) {
  const toasts = useSelector((state) => state.toasts);
  const [areaHeight, setAreaHeight] = useState(0);
  const hiddenCount = toasts.length - MAX_VISIBLE_TOAST_COUNT;
  return (
    <SetToastAreaHeightContext value={setAreaHeight}>
      {children}
      {/* Portals stack in mount order, so this one never covers the buttons of a sheet. */}
      <Portal>
        <View style={[styles.area, { height: areaHeight }]}>
          {toasts.map((toast, index) => (
            <Toast key={toast.id} toast={toast} isHidden={index < hiddenCount} />
          ))}
        </View>
      </Portal>
    </SetToastAreaHeightContext>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
});
