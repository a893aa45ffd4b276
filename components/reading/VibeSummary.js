import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { breakHeadline } from '../../utils/textFormat';
import { Overline, Title } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { VibeDial } from './VibeDial';

/** The top of a reading. `children` are further chips beside the Moon's sign. */
export function VibeSummary({ reading, children }) {
  return (
    <View style={styles.container}>
      <VibeDial score={reading.vibeScore} toneWord={reading.toneWord} />
      <Row gap={SPACING.md} isCentered>
        <View style={styles.rule} />
        <Overline>Vibe</Overline>
        <View style={styles.rule} />
      </Row>
      <Title isCentered>{breakHeadline(reading.vibeText)}</Title>
      <Row isCentered isWrapping style={styles.chips}>
        <Chip label={`Moon in ${reading.moonSign}`} />
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  rule: { width: 46, height: 1, backgroundColor: COLORS.borderStrong },
  chips: { rowGap: SPACING.sm, marginTop: SPACING.xs },
});
