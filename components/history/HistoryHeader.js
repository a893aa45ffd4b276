import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { findThemes } from '../../engine/reading/themes';
import { useReadingStore, useToday } from '../../hooks/useStores';
import { Badge } from '../ui/Badge';
import { RetryBanner } from '../ui/Banner';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ThemesCard } from './ThemesCard';

export function HistoryHeader({ summaries }) {
  const today = useToday();
  const hasPurgeFailed = useReadingStore((state) => state.hasPurgeFailed);
  const purgeExpiredReadings = useReadingStore((state) => state.purgeExpiredReadings);

  return (
    <View style={styles.header}>
      {hasPurgeFailed && (
        <RetryBanner
          message="Could not remove readings older than a year."
          onRetry={purgeExpiredReadings}
        />
      )}
      {summaries.length > 0 && <ThemesCard themes={findThemes({ summaries, today })} />}
      <ListCard>
        <ListRow
          leading={<Badge icon="create-outline" color={COLORS.teal} />}
          title="Your journal"
          subtitle="Search and edit your notes"
          onPress={() => router.navigate('/journal')}
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
