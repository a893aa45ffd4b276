import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatWholeDegrees } from '../../utils/chartFormat';
import { RetrogradeMark } from '../chart/RetrogradeMark';
import { AppText, Caption } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Glyph } from '../ui/Glyph';
import { Row, RowFill } from '../ui/Row';
import { Section } from '../ui/Section';

export function PlanetGrid({ planets }) {
  return (
    <Section title="Planets now">
      <Card style={styles.grid}>
        {planets.map(({ body, sign, degreeInSign, retrograde }) => (
          <Row key={body} accessible gap={10} style={styles.planet}>
            <Glyph name={body} />
            <RowFill gap={0}>
              <Row gap={6} isWrapping>
                <AppText>{body}</AppText>
                {retrograde && <RetrogradeMark />}
              </Row>
              <Caption>
                {formatWholeDegrees(degreeInSign)} {sign}
              </Caption>
            </RowFill>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  planet: { width: '50%', paddingVertical: SPACING.sm },
});
