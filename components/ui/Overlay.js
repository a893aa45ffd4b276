import { createContext, useContext, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const OverlayCountContext = createContext(null);

/** Shows overlays above `children`, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

/** Renders a dialog or a sheet in the nearest host, closes the keyboard and announces `title`. */
export function Overlay({ title, children }) {
  useAnnouncement(title);
  const setOverlayCount = useContext(OverlayCountContext);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return <Portal>{children}</Portal>;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
