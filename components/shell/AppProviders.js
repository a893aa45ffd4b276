import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { COLORS } from '../../constants/theme';
import { ServicesContext } from '../../hooks/useServices';
import { GlossaryProvider } from '../glossary/GlossaryProvider';
import { OverlayHost } from '../ui/Overlay';
import { LockGate } from './LockGate';
import { StoresProvider } from './StoresProvider';
import { ThemeProviders } from './ThemeProviders';

/** Everything that the routes need. The lock is outside the router, so no route can bypass it. */
export function AppProviders({ services, children }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <KeyboardProvider preload={false}>
          <ThemeProviders>
            <StoresProvider>
              <LockGate>
                <OverlayHost>
                  <GlossaryProvider>{children}</GlossaryProvider>
                </OverlayHost>
              </LockGate>
            </StoresProvider>
          </ThemeProviders>
        </KeyboardProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
});
