import { View } from 'react-native';
import { COLORS } from '../../constants/theme';
import { formatHouse, formatTransit } from '../../utils/chartFormat';
import { capitalizeText } from '../../utils/textFormat';
import { TransitPeriod } from '../transits/TransitPeriod';
import { Caption, Heading, Overline, Paragraph } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';

export function FocusCard({ day }) {
  const { focusArea, focusHouse, focusText, hits } = day.reading;
  return (
    <Card>
      <View>
        <Row isSpread>
          <Overline role="heading">Focus</Overline>
          <Caption>{formatHouse(focusHouse)}</Caption>
        </Row>
        <Heading>{capitalizeText(focusArea)}</Heading>
      </View>
      <Paragraph>{focusText}</Paragraph>
      {hits.length > 0 && (
        <View>
          <Caption color={COLORS.violet}>{formatTransit(hits[0])}</Caption>
          <TransitPeriod key={formatTransit(hits[0])} hit={hits[0]} day={day} />
        </View>
      )}
    </Card>
  );
}
