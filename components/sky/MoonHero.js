import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { COLORS, SPACING } from '../../constants/theme';
import SKY_TEXT from '../../content/sky.json';
import { useContentLayout } from '../../hooks/useContentLayout';
import { formatOwnHouse } from '../../utils/chartFormat';
import { buildRadialPath, listAngles } from '../../utils/geometry';
import { formatIllumination } from '../../utils/skyFormat';
import { joinDetails } from '../../utils/textFormat';
import { SvgGlow } from '../effects/SvgGlow';
import { Heading, Paragraph } from '../ui/AppText';
import { CenteredSvg } from '../ui/CenteredSvg';
import { TermChip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { MOON_RADIUS, MoonDisc } from './MoonDisc';

const HALO_RADIUS = 1.38 * MOON_RADIUS;
const TICKS_PATH = buildRadialPath(
  listAngles({ step: 6, count: 60 }),
  1.18 * MOON_RADIUS,
  1.22 * MOON_RADIUS,
);

/** The Moon now. `moon` holds its `sign` and the user's `house` that it is in. */
export function MoonHero({ phase, moon }) {
  const { isCompact } = useContentLayout();
  const illumination = formatIllumination(phase.illumination);
  return (
    <View style={styles.hero}>
      <View accessible role="img" aria-label={`The Moon: ${phase.phaseName}, ${illumination}`}>
        <CenteredSvg size={isCompact ? 210 : 264} viewBoxSize={2 * HALO_RADIUS}>
          <SvgGlow radius={HALO_RADIUS} opacity={0.55} solidRatio={0.55} />
          <Path d={TICKS_PATH} stroke={COLORS.gold} strokeOpacity={0.45} />
          <MoonDisc phase={phase} />
        </CenteredSvg>
      </View>
      <Heading variant="title" isCentered>
        {phase.phaseName}
      </Heading>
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
