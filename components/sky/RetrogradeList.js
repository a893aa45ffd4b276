import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import SKY_TEXT from '../../content/sky.json';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useNowUtc } from '../../hooks/useStores';
import { formatOwnHouse } from '../../utils/chartFormat';
import { getIntervalFraction } from '../../utils/intervals';
import { formatSkyEventTitle } from '../../utils/skyFormat';
import { capitalizeText, joinDetails } from '../../utils/textFormat';
import { Caption, Paragraph } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

function RetrogradeRow({ retrograde }) {
  const { formatInstantDate } = useDateFormat();
  const nowUtc = useNowUtc();
  const { body, sign, house, startUtc, endUtc } = retrograde;
  return (
    <View style={styles.retrograde}>
      <ListRow
        leading={<Badge glyph={body} />}
        title={`${body} in ${sign}`}
        titleVariant="bodyStrong"
        subtitle={house !== null && capitalizeText(formatOwnHouse(house))}
        style={styles.title}
      />
      <Paragraph style={styles.meaning}>{SKY_TEXT.retrogrades[body]}</Paragraph>
      <ProgressBar fraction={getIntervalFraction(retrograde, nowUtc)} markers={[1]} />
      <Row isSpread isWrapping>
        <Caption>Since {formatInstantDate(startUtc)}</Caption>
        <Caption>Direct {formatInstantDate(endUtc)}</Caption>
      </Row>
    </View>
  );
}

function NextStationRow({ station }) {
  const { formatInstantDate, formatUpcomingDay } = useDateFormat();
  const { body, instantUtc, sign, endUtc } = station;
  return (
    <ListRow
      leading={<Badge glyph={body} color={endUtc ? COLORS.rose : COLORS.green} />}
      title={`${formatSkyEventTitle(station)} ${formatUpcomingDay(instantUtc)}`}
      subtitle={joinDetails(`In ${sign}`, endUtc && `until ${formatInstantDate(endUtc)}`)}
    />
  );
}

export function RetrogradeList({ retrogrades, nextStation }) {
  return (
    <Section title="Retrograde now">
      <ListCard>
        {retrogrades.length === 0 && (
          <ListRow
            leading={<Badge icon="arrow-forward" color={COLORS.green} />}
            title="No planet is retrograde"
            subtitle="Everything is moving forward, which is rare."
          />
        )}
        {retrogrades.map((retrograde) => (
          <RetrogradeRow key={retrograde.body} retrograde={retrograde} />
        ))}
      </ListCard>
      <ListCard>
        <NextStationRow station={nextStation} />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  retrograde: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  title: { paddingBottom: 0 },
  meaning: { marginBottom: SPACING.xs },
});
