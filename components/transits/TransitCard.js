import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { MAX_HIT_SCORE } from '../../engine/transits/transitHits';
import {
  formatHouse,
  formatMotion,
  formatOrb,
  formatScore,
  formatTransit,
} from '../../utils/chartFormat';
import { AppText, Heading, Paragraph } from '../ui/AppText';
import { Card } from '../ui/Card';
import { TermChip } from '../ui/Chip';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { TransitGlyphs } from './AspectGlyphs';
import { TransitPeriod } from './TransitPeriod';

/** Everything about `hit`, one of the transits of `day`. */
export const TransitCard = memo(function TransitCard({ hit, day, isHero }) {
  return (
    <Card isHero={isHero} style={styles.card}>
      <Row isSpread style={styles.header}>
        <TransitGlyphs transit={hit} size={26} />
        <Row>
          <View style={styles.scoreBar}>
            <ProgressBar fraction={hit.score / MAX_HIT_SCORE} />
          </View>
          <AppText variant="bodyStrong" aria-label={`Score ${formatScore(hit.score)}`}>
            {formatScore(hit.score)}
          </AppText>
        </Row>
      </Row>
      <Heading variant="subheading">{formatTransit(hit)}</Heading>
      <Row isWrapping>
        <TermChip label={formatOrb(hit.orb)} termKey="orb" />
        <TermChip
          label={formatMotion(hit.applying)}
          color={hit.applying ? COLORS.teal : COLORS.textSecondary}
          termKey={hit.applying ? 'applying' : 'separating'}
        />
        {hit.house !== null && (
          <TermChip label={formatHouse(hit.house)} color={COLORS.goldLight} termKey="house" />
        )}
      </Row>
      <Paragraph style={styles.context}>{hit.contextText}</Paragraph>
      <TransitPeriod hit={hit} day={day} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0 },
  header: { marginBottom: SPACING.md },
  scoreBar: { width: 56 },
  context: { marginBottom: SPACING.sm },
});
