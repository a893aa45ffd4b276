import { StyleSheet, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';
import { COLORS, SIZES, SPACING, TAB_BAR } from '../../constants/theme';
import { useContentLayout } from '../../hooks/useContentLayout';
import { Overline } from './AppText';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Row } from './Row';

const MAX_HEIGHT_RATIO = 0.85;

/** A panel at the bottom of the screen. It is open while it is mounted. */
export function Sheet({ title, onClose, children }) {
  const { width, height } = useWindowDimensions();
  const { bottomMargin } = useContentLayout();
  // On iOS, Paper applies a percentage size to an inner view, where it refers to the content.
  const sizeStyle = {
    width: Math.min(width, SIZES.maxContentWidth),
    maxHeight: height * MAX_HEIGHT_RATIO,
    paddingBottom: bottomMargin + SPACING.xs,
  };
  return (
    <Overlay title={title}>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={styles.container}
        contentContainerStyle={[styles.sheet, sizeStyle]}
      >
        <Row isSpread style={styles.header}>
          <Overline role="heading">{title}</Overline>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        {children}
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    alignSelf: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.card,
    paddingTop: SPACING.sm,
    borderTopLeftRadius: TAB_BAR.radius,
    borderTopRightRadius: TAB_BAR.radius,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: COLORS.borderStrong,
    backgroundColor: COLORS.surfaceStart,
  },
  header: { marginRight: -SPACING.md },
});
