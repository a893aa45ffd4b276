import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { hasBirthTime } from '../../engine/chart/natalChart';
import { getTransitText } from '../../engine/reading/transitText';
import { getSpeedClass } from '../../engine/transits/aspects';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useExactTransits } from '../../hooks/useExactTransits';
import { formatTransit } from '../../utils/chartFormat';
import { joinSpokenParts } from '../../utils/textFormat';
import { TransitGlyphs } from '../transits/AspectGlyphs';
import { AppText, Caption, Paragraph } from '../ui/AppText';
import { RetryBanner } from '../ui/Banner';
import { ListCard } from '../ui/Card';
import { Chevron } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

function ExactTransitRow({ transit, hasClockTime }) {
  const { formatInstantTime } = useDateFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const { headline, contextText } = getTransitText(transit);
  // A slow planet takes hours to move by the error of its position.
  const qualifier = getSpeedClass(transit.transitBody) === 'slow' ? 'around\n' : '';
  const time = hasClockTime && qualifier + formatInstantTime(transit.instantUtc);

  return (
    <View>
      <ListRow
        label={joinSpokenParts(time, headline, formatTransit(transit))}
        aria-expanded={isExpanded}
        leading={
          time ? (
            <AppText variant="captionStrong" color={COLORS.goldLight} style={styles.time}>
              {time}
            </AppText>
          ) : (
            <TransitGlyphs transit={transit} />
          )
        }
        title={headline}
        subtitle={formatTransit(transit)}
        trailing={<Chevron direction={isExpanded ? 'up' : 'down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <Paragraph style={styles.context}>{contextText}</Paragraph>}
    </View>
  );
}

/** The transits that become exact during the local day of `day`. */
export function ExactTransitList({ title, day }) {
  const { value: transits, hasFailed, retry } = useExactTransits(day);
  const hasClockTime = hasBirthTime(day.natalChart);

  if (hasFailed) {
    return <RetryBanner message="Could not compute the exact transits." onRetry={retry} />;
  }
  return (
    <Section title={title} action={!hasClockTime && <Caption>Approximate</Caption>}>
      <ListCard>
        {transits.length === 0 && (
          <ListRow title="No transit peaks on this day" subtitle="The longer ones set the tone." />
        )}
        {transits.map((transit) => (
          <ExactTransitRow
            key={formatTransit(transit) + transit.instantUtc}
            transit={transit}
            hasClockTime={hasClockTime}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 61 },
  context: { paddingBottom: SPACING.lg },
});
