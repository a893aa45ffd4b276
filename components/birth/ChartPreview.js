import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { getBirthUtc } from '../../engine/birth/profile';
import { listKeyPlacements } from '../../engine/chart/keyPlacements';
import { computeNatalChart } from '../../engine/chart/natalChart';
import { getSignColor } from '../../utils/astrologyColors';
import { formatSigns } from '../../utils/chartFormat';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';

/** The Sun, Moon and rising signs that valid `birthData` gives. */
export function ChartPreview({ birthData }) {
  const birthUtc = getBirthUtc(birthData);
  const natalChart = computeNatalChart({ ...birthData, birthUtc });
  return (
    <Row isCentered isWrapping style={styles.chips}>
      {listKeyPlacements({ natalChart, birthUtc }).map(({ body, signs }) => (
        <Chip
          key={body}
          label={`${formatSigns(signs)} ${body === 'ASC' ? 'rising' : body}`}
          color={getSignColor(signs[0])}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: SPACING.sm, paddingVertical: SPACING.xs },
});
