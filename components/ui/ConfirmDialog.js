import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { Heading, Paragraph } from './AppText';
import { Badge } from './Badge';
import { Button, TextButton } from './Button';
import { Overlay } from './Overlay';
import { Row, RowFill } from './Row';

/** Asks before an action. The dialog is open while it is mounted. */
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
  return (
    <Overlay>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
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
        <View style={styles.actions}>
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
    width: '90%',
    maxWidth: 420,
    maxHeight: '94%',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.card },
  actions: { gap: SPACING.xs, padding: SPACING.card, paddingBottom: SPACING.md },
});
