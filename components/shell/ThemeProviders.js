import { DarkTheme, ThemeProvider } from 'expo-router';
import { configureFonts, MD3DarkTheme, PaperProvider } from 'react-native-paper';
import { COLORS, FONTS } from '../../constants/theme';
import { Icon } from '../ui/Icon';

const PAPER_THEME = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: FONTS.body, letterSpacing: 0 } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: COLORS.gold,
    onPrimary: COLORS.onGold,
    error: COLORS.rose,
    background: COLORS.background,
    surface: COLORS.surfaceStart,
    surfaceVariant: COLORS.backgroundRaised,
    onSurface: COLORS.text,
    onSurfaceVariant: COLORS.textMuted,
    backdrop: COLORS.backdrop,
    elevation: { ...MD3DarkTheme.colors.elevation, level3: COLORS.surfaceStart },
  },
};

const PAPER_SETTINGS = { icon: Icon };

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background, card: COLORS.background },
};

/** Passes the app's theme to Paper and to the navigators. */
export function ThemeProviders({ children }) {
  return (
    <PaperProvider theme={PAPER_THEME} settings={PAPER_SETTINGS}>
      <ThemeProvider value={NAVIGATION_THEME}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
