import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetModalCountContext = createContext(null);

/** Hides the screens from screen readers while `isShown`. Call it where the modal's Portal is rendered. */
export function useModalOverlay(isShown) {
  const setModalCount = useContext(SetModalCountContext);
  // A state update in a layout effect also flushes the Portal's effect. The modal then covers the
  // screens in the same frame, before another tap can change the state that it was opened for.
  useLayoutEffect(() => {
    if (!isShown) return undefined;
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [isShown, setModalCount]);
}

/** Draws every Portal above `children`. Native modals are avoided: a second one can freeze iOS. */
export function OverlayHost({ children }) {
  const [modalCount, setModalCount] = useState(0);
  return (
    <SetModalCountContext value={setModalCount}>
      <PortalProvider>
        <View aria-hidden={modalCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </PortalProvider>
    </SetModalCountContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
