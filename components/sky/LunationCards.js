import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { formatOwnHouse } from '../../utils/chartFormat';
import { capitalizeText, joinDetails } from '../../utils/textFormat';
import { AppText, Caption } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row, RowFill } from '../ui/Row';
import { LUNATION_PHASES } from './lunationPhases';
import { MoonIcon } from './MoonIcon';

const LABELS_BY_TYPE = {
  newMoon: { title: 'Next new moon', eclipse: 'Solar eclipse' },
  fullMoon: { title: 'Next full moon', eclipse: 'Lunar eclipse' },
};

function LunationCard({ lunation: { type, instantUtc, sign, house, isEclipse } }) {
  const { formatInstantDate, formatInstantTime } = useDateFormat();
  return (
    <Card accessible style={styles.card}>
      <Caption>{LABELS_BY_TYPE[type].title}</Caption>
      <Row gap={SPACING.xs}>
        <RowFill>
          <AppText variant="heading">{formatInstantDate(instantUtc)}</AppText>
        </RowFill>
        <MoonIcon phase={LUNATION_PHASES[type]} size={26} />
      </Row>
      <Caption color={COLORS.textSecondary}>
        {joinDetails(formatInstantTime(instantUtc), sign)}
      </Caption>
      {house !== null && (
        <Caption color={COLORS.violet}>{capitalizeText(formatOwnHouse(house))}</Caption>
      )}
      {isEclipse && <Caption color={COLORS.goldLight}>{LABELS_BY_TYPE[type].eclipse}</Caption>}
    </Card>
  );
}

export function LunationCards({ lunations }) {
  return (
    <View style={styles.cards}>
      {lunations.map((lunation) => (
        <LunationCard key={lunation.type} lunation={lunation} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: SPACING.sm },
  card: { flex: 1, gap: 2, padding: SPACING.lg },
});
