import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SCORE_COLORS, SPACING } from '../../constants/theme';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useDateFormat } from '../../hooks/useDateFormat';
import { formatMood } from '../../utils/readingFormat';
import { joinSpokenParts } from '../../utils/textFormat';
import { ScalePressable } from '../effects/ScalePressable';
import { openJournalEntry } from '../shell/navigation';
import { AppText, Paragraph } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';

export const JournalEntryCard = memo(function JournalEntryCard({ date, mood, note }) {
  const { formatNearbyDate } = useDateFormat();
  const { isCompact } = useContentLayout();
  const dateLabel = formatNearbyDate(date, 'full');
  return (
    <ScalePressable
      label={joinSpokenParts(dateLabel, mood && `felt ${formatMood(mood)}`, note)}
      accessibilityHint="Edits this entry"
      onPress={() => openJournalEntry(date)}
      style={styles.entry}
    >
      <Card style={styles.card}>
        <Row isSpread isWrapping>
          <AppText variant="subheading">{isCompact ? formatNearbyDate(date) : dateLabel}</AppText>
          {mood !== null && (
            <Chip label={`${mood} · ${formatMood(mood)}`} color={SCORE_COLORS[mood]} />
          )}
        </Row>
        {note.trim() !== '' && <Paragraph numberOfLines={3}>{note}</Paragraph>}
      </Card>
    </ScalePressable>
  );
});

const styles = StyleSheet.create({
  entry: { marginTop: SPACING.md },
  card: { paddingVertical: SPACING.lg },
});
