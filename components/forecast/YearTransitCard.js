import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { getTransitText } from '../../engine/reading/transitText';
import { getPolarity } from '../../engine/transits/aspects';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getTransitColor } from '../../utils/astrologyColors';
import { formatHouse, formatTransit } from '../../utils/chartFormat';
import { joinDetails } from '../../utils/textFormat';
import { TransitGlyphs } from '../transits/AspectGlyphs';
import { Caption, Heading, Paragraph } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { YearAxis, YearBar } from './YearTimeline';

export const YearTransitCard = memo(function YearTransitCard({ transit, year, isApproximate }) {
  const { formatDate, getInstantDate } = useDateFormat();
  const { headline, contextText } = getTransitText(transit);
  const formatInstant = (instantUtc) => formatDate(getInstantDate(instantUtc), 'shortWithYear');
  const qualifier = isApproximate ? ' about' : '';

  return (
    <Card>
      <Row isSpread>
        <TransitGlyphs transit={transit} size={26} />
        <Chip
          label={getPolarity(transit) > 0 ? 'Supportive' : 'Demanding'}
          color={getTransitColor(transit)}
        />
      </Row>
      <View style={styles.lines}>
        <Heading variant="subheading">{headline}</Heading>
        <Caption>{joinDetails(formatTransit(transit), formatHouse(transit.house))}</Caption>
      </View>
      <Paragraph style={styles.context}>{contextText}</Paragraph>
      <YearBar transit={transit} year={year} />
      <YearAxis />
      <View style={styles.lines}>
        <Caption color={COLORS.goldLight}>
          Exact{qualifier} {joinDetails(...transit.exactInstantsUtc.map(formatInstant))}
        </Caption>
        {transit.periods.map(({ startUtc, endUtc }, index) => (
          <Caption key={startUtc} color={COLORS.textSecondary}>
            {index === 0 ? 'Active' : 'Returns'}
            {qualifier} {formatInstant(startUtc)} – {formatInstant(endUtc)}
          </Caption>
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  lines: { gap: 2 },
  context: { marginBottom: SPACING.sm },
});
