import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { isApproximateBody, listKeyPlacements } from '../../engine/chart/keyPlacements';
import { getSignColor } from '../../utils/astrologyColors';
import { formatSigns } from '../../utils/chartFormat';
import { ScalePressable } from '../effects/ScalePressable';
import { openNatalPoint } from '../shell/navigation';
import { AppText, Caption } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Glyph } from '../ui/Glyph';
import { Row } from '../ui/Row';

function PlacementTile({ body, signs, isApproximate }) {
  const name = body === 'ASC' ? 'Rising' : body;
  const title = isApproximate ? `${name} (approx.)` : name;
  return (
    <ScalePressable
      label={`${title}, ${formatSigns(signs)}`}
      onPress={() => openNatalPoint(body)}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <Row gap={6}>
          <Glyph name={signs[0]} color={getSignColor(signs[0])} />
          <Caption isDense>{title}</Caption>
        </Row>
        <AppText variant="bodyStrong" isCentered isDense>
          {formatSigns(signs)}
        </AppText>
      </Card>
    </ScalePressable>
  );
}

/** The Sun, Moon and rising signs. */
export function PlacementTiles({ natalChart, birthUtc }) {
  return (
    <View style={styles.tiles}>
      {listKeyPlacements({ natalChart, birthUtc }).map(({ body, signs }) => (
        <PlacementTile
          key={body}
          body={body}
          signs={signs}
          isApproximate={isApproximateBody(natalChart, body)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
});
