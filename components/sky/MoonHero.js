import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import SKY_TEXT from '../../content/sky.json';
import { useContentLayout } from '../../hooks/useContentLayout';
import { formatOwnHouse } from '../../utils/chartFormat';
import { formatIllumination } from '../../utils/skyFormat';
import { joinDetails } from '../../utils/textFormat';
import { Paragraph, Title } from '../ui/AppText';
import { TermChip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { MoonDisc } from './MoonDisc';

/** The Moon now. `moon` holds its `sign` and the user's `house` that it is in. */
export function MoonHero({ phase, moon }) {
  const { isCompact } = useContentLayout();
  const illumination = formatIllumination(phase.illumination);
  return (
    <View style={styles.hero}>
      <View accessible role="img" aria-label={`The Moon: ${phase.phaseName}, ${illumination}`}>
        <MoonDisc phase={phase} size={isCompact ? 210 : 272} />
      </View>
      <Title isCentered>{phase.phaseName}</Title>
      <Row isCentered isWrapping>
        <TermChip label={illumination} color={COLORS.goldLight} termKey="illumination" />
        <TermChip
          label={joinDetails(moon.sign, formatOwnHouse(moon.house))}
          termKey={moon.house === null ? 'sign' : 'house'}
        />
      </Row>
      <Paragraph isCentered style={styles.meaning}>
        {SKY_TEXT.moonPhases[phase.phaseName]} {SKY_TEXT.moonSigns[moon.sign]}
      </Paragraph>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  meaning: { maxWidth: 440, paddingHorizontal: SPACING.sm },
});
