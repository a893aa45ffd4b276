import Ionicons from '@expo/vector-icons/Ionicons';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { AppProviders } from './components/shell/AppProviders';

const FONT_ASSETS = {
  DMSans_400Regular,
  DMSans_600SemiBold,
  Fraunces_400Regular,
  ...Ionicons.font,
};

const routeContext = require.context('./app');

export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  // The splash screen stays up meanwhile. After a font error, the app uses the system font.
  if (!areFontsLoaded && !fontError) {
    return null;
  }
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
