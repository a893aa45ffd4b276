import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useJournalEntry } from '../../hooks/useJournalEntry';
import { useJournalStore } from '../../hooks/useStores';
import { openJournalEntry } from '../shell/navigation';
import { Paragraph } from '../ui/AppText';
import { TextButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { JournalSaveBanner } from './JournalSaveBanner';
import { MoodPicker } from './MoodPicker';

/** The journal entry of `date`, at the end of that day's reading. */
export function JournalCard({ date, dayName }) {
  const entry = useJournalEntry(date);
  const saveEntry = useJournalStore((state) => state.saveEntry);
  const hasNote = entry.note.trim() !== '';

  return (
    <Section title={`How did ${dayName} feel?`}>
      <JournalSaveBanner />
      <Card style={styles.card}>
        <MoodPicker value={entry.mood} onChange={(mood) => saveEntry({ ...entry, mood })} />
        {hasNote && (
          <Paragraph numberOfLines={4} style={styles.note}>
            {entry.note}
          </Paragraph>
        )}
        <TextButton
          icon="create-outline"
          label={hasNote ? 'Edit your note' : 'Add a note'}
          onPress={() => openJournalEntry(date)}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, paddingBottom: SPACING.sm },
  note: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
