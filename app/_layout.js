import { Stack } from 'expo-router';
import { OutcomeDialog } from '../components/backup/OutcomeDialog';
import { ProgressOverlay } from '../components/backup/ProgressOverlay';
import { RestoreDialog } from '../components/backup/RestoreDialog';
import { MessageScreen } from '../components/shell/MessageScreen';
import { useHasProfile } from '../hooks/useStores';

const ONBOARDING_ROUTES = ['welcome', 'birth-data'];

const PROFILE_ROUTES = [
  '(tabs)',
  'day/[date]',
  'transits/[date]',
  'share/[date]',
  'point/[body]',
  'journal/index',
  'journal/[date]',
  'settings',
  'edit-birth-data',
  'glossary',
  'about',
];

/** A link to any screen opens it above the tabs. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }) {
  return (
    <MessageScreen
      title="Something went wrong"
      message="This screen could not be shown. Your data is safe."
      actionLabel="Retry"
      onAction={retry}
    />
  );
}

const renderScreen = (name) => <Stack.Screen key={name} name={name} />;

export default function RootLayout() {
  const hasProfile = useHasProfile();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={hasProfile}>{PROFILE_ROUTES.map(renderScreen)}</Stack.Protected>
        <Stack.Protected guard={!hasProfile}>{ONBOARDING_ROUTES.map(renderScreen)}</Stack.Protected>
      </Stack>
      <RestoreDialog />
      <ProgressOverlay />
      <OutcomeDialog />
    </>
  );
}
