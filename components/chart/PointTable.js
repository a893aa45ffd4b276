import { StyleSheet } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { isApproximateBody, listPossibleSigns } from '../../engine/chart/keyPlacements';
import { hasBirthTime } from '../../engine/chart/natalChart';
import { useContentLayout } from '../../hooks/useContentLayout';
import { getSignColor } from '../../utils/astrologyColors';
import {
  formatBody,
  formatDegreesAndMinutes,
  formatHouse,
  formatSigns,
} from '../../utils/chartFormat';
import { joinSpokenParts } from '../../utils/textFormat';
import { ScalePressable } from '../effects/ScalePressable';
import { openNatalPoint } from '../shell/navigation';
import { AppText, Overline } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { Glyph } from '../ui/Glyph';
import { Row } from '../ui/Row';
import { RetrogradeMark } from './RetrogradeMark';

function ColumnTitle({ style, children }) {
  return (
    <Overline color={COLORS.textMuted} isDense style={[styles.columnTitle, style]}>
      {children}
    </Overline>
  );
}

function PointRow({ point, signs, isApproximate }) {
  const { isCompact } = useContentLayout();
  const { body, degreeInSign, house, retrograde } = point;
  const degree = formatDegreesAndMinutes(degreeInSign);
  const textProps = { variant: isCompact ? 'caption' : 'body', isDense: true };
  const label = joinSpokenParts(
    `${formatBody(body)} in ${formatSigns(signs)}`,
    isApproximate ? 'approximate' : degree,
    formatHouse(house),
    retrograde && 'retrograde',
  );

  return (
    <ScalePressable label={label} onPress={() => openNatalPoint(body)} style={styles.row}>
      <Row gap={6} style={styles.bodyColumn}>
        <Glyph name={body} size={18} />
        <AppText {...textProps}>{body === 'NorthNode' ? 'Node' : formatBody(body)}</AppText>
        {retrograde && <RetrogradeMark />}
      </Row>
      <Row gap={6} style={styles.signColumn}>
        {!isCompact && <Glyph name={signs[0]} size={17} color={getSignColor(signs[0])} />}
        <AppText {...textProps} style={styles.signName}>
          {formatSigns(signs)}
        </AppText>
      </Row>
      <AppText {...textProps} color={COLORS.textSecondary} style={styles.degreeColumn}>
        {isApproximate ? 'approx.' : degree}
      </AppText>
      {house !== null && (
        <AppText {...textProps} style={styles.houseColumn}>
          {house}
        </AppText>
      )}
    </ScalePressable>
  );
}

export function PointTable({ natalChart, birthUtc }) {
  return (
    <ListCard>
      <Row aria-hidden gap={0} style={styles.row}>
        <ColumnTitle style={styles.bodyColumn}>Planet</ColumnTitle>
        <ColumnTitle style={styles.signColumn}>Sign</ColumnTitle>
        <ColumnTitle style={styles.degreeColumn}>Degree</ColumnTitle>
        {hasBirthTime(natalChart) && <ColumnTitle style={styles.houseColumn}>House</ColumnTitle>}
      </Row>
      {natalChart.points.map((point) => (
        <PointRow
          key={point.body}
          point={point}
          signs={listPossibleSigns({ natalChart, birthUtc, point })}
          isApproximate={isApproximateBody(natalChart, point.body)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget + 2,
    paddingVertical: SPACING.xs,
  },
  bodyColumn: { flex: 1, minWidth: 97 },
  signColumn: { flex: 1 },
  signName: { flexShrink: 1 },
  degreeColumn: { minWidth: 46, textAlign: 'right' },
  houseColumn: { minWidth: 42, textAlign: 'right' },
  columnTitle: { fontSize: 10, letterSpacing: 0.4 },
});
