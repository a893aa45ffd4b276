import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import POINT_TEXT from '../../content/natal/points.json';
import { getSignColor } from '../../utils/astrologyColors';
import {
  formatBody,
  formatDegreesAndMinutes,
  formatHouse,
  formatSigns,
} from '../../utils/chartFormat';
import { buildRadialPath, listAngles } from '../../utils/geometry';
import { SvgGlow } from '../effects/SvgGlow';
import { Overline, Paragraph, Title } from '../ui/AppText';
import { CenteredSvg } from '../ui/CenteredSvg';
import { Chip, TermChip } from '../ui/Chip';
import { GlyphPath } from '../ui/Glyph';
import { Row } from '../ui/Row';

const EMBLEM_SIZE = 132;
const TICKS_PATH = buildRadialPath(listAngles({ step: 10, count: 36 }), 49, 53);

export function PointHeader({ point, signs, isApproximate }) {
  const { body, sign, degreeInSign, house, retrograde } = point;
  return (
    <View style={styles.header}>
      <CenteredSvg size={EMBLEM_SIZE} viewBoxSize={EMBLEM_SIZE}>
        <SvgGlow radius={EMBLEM_SIZE / 2} opacity={0.6} solidRatio={0.4} />
        <Path d={TICKS_PATH} stroke={COLORS.gold} strokeOpacity={0.55} />
        <Circle r={42} fill={COLORS.heroEnd} stroke={COLORS.gold} strokeWidth={1.2} />
        <GlyphPath name={body} x={0} y={0} size={44} color={COLORS.goldLight} />
      </CenteredSvg>
      <Overline isCentered>{POINT_TEXT[body].keywords}</Overline>
      <Title isCentered>
        {formatBody(body)} in {formatSigns(signs)}
      </Title>
      <Row isCentered isWrapping style={styles.chips}>
        {isApproximate ? (
          <Chip label="Approximate" />
        ) : (
          <TermChip
            label={`${formatDegreesAndMinutes(degreeInSign)} ${sign}`}
            color={getSignColor(sign)}
            termKey="degree"
          />
        )}
        {house !== null && (
          <TermChip label={formatHouse(house)} color={COLORS.goldLight} termKey="house" />
        )}
        {retrograde && <TermChip label="Retrograde" color={COLORS.rose} termKey="retrograde" />}
      </Row>
      <Paragraph isCentered>{POINT_TEXT[body].text}</Paragraph>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  chips: { minHeight: SIZES.touchTarget },
});
