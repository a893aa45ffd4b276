import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useUserDataStore } from '../../hooks/useStores';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Overlay } from '../ui/Overlay';

const LABELS_BY_OPERATION = {
  backup: 'Preparing your backup',
  pick: 'Opening the file',
  restore: 'Restoring your backup',
  delete: 'Deleting your data',
};

/** Covers the app while an operation on all of the user's data runs. */
export function ProgressOverlay() {
  const label = useUserDataStore((state) => LABELS_BY_OPERATION[state.runningOperation]);
  if (!label) {
    return null;
  }
  return (
    <Overlay title={label}>
      <View accessible role="progressbar" aria-label={label} style={styles.backdrop}>
        <Card isHero style={styles.card}>
          <ActivityIndicator aria-hidden color={COLORS.goldLight} />
          <AppText>{label}…</AppText>
        </Card>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.backdrop,
  },
  card: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
});
