import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { formatVibeScore } from '../../utils/readingFormat';
import { capitalizeText, joinSpokenParts } from '../../utils/textFormat';
import { ScoreDots } from '../reading/ScoreDots';
import { openDay } from '../shell/navigation';
import { Caption } from '../ui/AppText';
import { Divider } from '../ui/Card';
import { DateBlock } from '../ui/DateBlock';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';
import { SectionTitle } from '../ui/Section';

/** One saved reading. The rows of a month join into one card under the month's name. */
export const HistoryRow = memo(function HistoryRow({
  summary,
  hasEntry,
  isFirstOfMonth,
  isLastOfMonth,
}) {
  const { formatDate } = useDateFormat();
  const { date, vibeScore, vibeText, focusArea } = summary;
  const label = joinSpokenParts(
    formatDate(date, 'full'),
    formatVibeScore(vibeScore),
    vibeText,
    `Focus: ${focusArea}`,
    hasEntry && 'has a journal entry',
  );

  return (
    <View style={isLastOfMonth && styles.monthEnd}>
      {isFirstOfMonth && <SectionTitle title={formatDate(date, 'month')} />}
      <View style={[styles.segment, isFirstOfMonth && styles.first, isLastOfMonth && styles.last]}>
        <ListRow
          label={label}
          leading={<DateBlock date={date} />}
          title={vibeText}
          trailing={<ScoreDots score={vibeScore} />}
          onPress={() => openDay(date)}
        >
          <Row isWrapping>
            <Caption>{capitalizeText(focusArea)}</Caption>
            {hasEntry && (
              <Row gap={SPACING.xs}>
                <Icon name="create-outline" size={14} color={COLORS.teal} />
                <Caption color={COLORS.teal}>Journal</Caption>
              </Row>
            )}
          </Row>
        </ListRow>
        {!isLastOfMonth && <Divider />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  monthEnd: { paddingBottom: SPACING.md },
  segment: {
    paddingHorizontal: SPACING.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.backgroundRaised,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
