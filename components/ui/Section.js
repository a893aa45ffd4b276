import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { Heading } from './AppText';
import { Row, RowFill } from './Row';

export function SectionTitle({ title, action }) {
  return (
    <Row style={styles.titleRow}>
      <RowFill>
        <Heading variant="subheading">{title}</Heading>
      </RowFill>
      {action}
    </Row>
  );
}

/** A titled group of cards, with an optional `action` beside the title. */
export function Section({ title, action, children }) {
  return (
    <View>
      <SectionTitle title={title} action={action} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: SIZES.touchTarget, marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  content: { gap: SPACING.md },
});
