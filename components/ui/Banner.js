import { StyleSheet, View } from 'react-native';
import { applyOpacity, COLORS, RADII, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinSpokenParts } from '../../utils/textFormat';
import { AppText, Paragraph } from './AppText';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Row, RowFill } from './Row';

const APPEARANCES = {
  info: { icon: 'information-circle-outline', color: COLORS.violet },
  success: { icon: 'checkmark-circle-outline', color: COLORS.green },
  error: { icon: 'alert-circle-outline', color: COLORS.rose },
};

/** An inline notice with `actions`, each `{ label, onPress }`. Outcomes are also announced. */
export function Banner({ variant = 'info', icon, title, message, actions = [] }) {
  const { icon: defaultIcon, color } = APPEARANCES[variant];
  const tint = { backgroundColor: applyOpacity(color, 0.1), borderColor: applyOpacity(color, 0.3) };
  useAnnouncement(variant === 'info' ? null : joinSpokenParts(title, message));

  return (
    <View style={[styles.banner, tint]}>
      <Icon name={icon ?? defaultIcon} size={21} color={color} />
      <RowFill>
        {title && <AppText variant="bodyStrong">{title}</AppText>}
        <Paragraph>{message}</Paragraph>
        {actions.length > 0 && (
          <Row gap={SPACING.xl} isWrapping style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} {...action} style={styles.action} />
            ))}
          </Row>
        )}
      </RowFill>
    </View>
  );
}

export function RetryBanner({ title, message, onRetry }) {
  const actions = [{ label: 'Retry', onPress: onRetry }];
  return <Banner variant="error" title={title} message={message} actions={actions} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  actions: { marginBottom: -SPACING.sm },
  action: { justifyContent: 'flex-start' },
});
