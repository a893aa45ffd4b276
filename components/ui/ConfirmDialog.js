import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useContentLayout } from '../../hooks/useContentLayout';
import { Heading, Paragraph } from './AppText';
import { Badge } from './Badge';
import { Button, TextButton } from './Button';
import { Overlay } from './Overlay';
import { Row, RowFill } from './Row';

const MAX_WIDTH = 420;

/** Asks before an action, and is open while it is mounted. A null `cancelLabel` leaves one button. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) {
  const { height } = useWindowDimensions();
  const { contentWidth, topPadding, bottomMargin } = useContentLayout();
  // On iOS, Paper applies a percentage size to an inner view, where it refers to the content.
  const sizeStyle = {
    width: Math.min(contentWidth, MAX_WIDTH),
    maxHeight: height - topPadding - bottomMargin,
  };
  return (
    <Overlay title={title}>
      <Dialog visible onDismiss={onCancel} style={[styles.dialog, sizeStyle]}>
        <ScrollView contentContainerStyle={styles.content}>
          <Row gap={SPACING.md}>
            <Badge icon={icon} color={isDestructive ? COLORS.rose : COLORS.goldLight} />
            <RowFill>
              <Heading>{title}</Heading>
            </RowFill>
          </Row>
          <Paragraph>{message}</Paragraph>
          {children}
        </ScrollView>
        <View style={[styles.actions, cancelLabel && styles.actionsWithCancel]}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
          {cancelLabel && <TextButton label={cancelLabel} onPress={onCancel} />}
        </View>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.card },
  actions: { gap: SPACING.xs, padding: SPACING.card },
  actionsWithCancel: { paddingBottom: SPACING.sm },
});
