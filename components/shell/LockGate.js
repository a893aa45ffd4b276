import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useLockStore } from '../../hooks/useStores';
import { MessageScreen } from './MessageScreen';

const TITLE = 'Ownsky is locked';

function LockScreen() {
  const unlockApp = useLockStore((state) => state.unlockApp);
  const hasFailed = useLockStore((state) => state.lastResult === 'failed');
  const { backButton } = useServices();
  const isAuthenticating = useLockStore((state) => state.isAuthenticating);
  useAnnouncement(TITLE);

  // The newest Back listener wins. Subscribing after the prompt puts this one above the router's.
  useEffect(() => {
    Keyboard.dismiss();
    return isAuthenticating ? undefined : backButton.intercept(backButton.exitApp);
  }, [backButton, isAuthenticating]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <MessageScreen
        title={TITLE}
        message={
          hasFailed
            ? 'Your phone could not confirm that it’s you. Try again.'
            : 'Open it the way you unlock your phone.'
        }
        actionLabel="Unlock"
        onAction={unlockApp}
      />
    </View>
  );
}

/** Covers `children` while the app is locked. They stay mounted, so no typed text is lost. */
export function LockGate({ children }) {
  const isLocked = useLockStore((state) => state.isLocked);
  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
