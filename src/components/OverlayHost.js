import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetModalCountContext = createContext(null);

/** Hides the screens from screen readers while the calling component is mounted. */
export function useModalOverlay() {
  const setModalCount = useContext(SetModalCountContext);
  useEffect(() => {
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);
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
