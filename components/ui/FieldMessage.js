import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Caption } from './AppText';

/** The line under a field: its `error` if it has one, else its `hint`. */
export function FieldMessage({ error, hint }) {
  useAnnouncement(error);
  if (!error && !hint) {
    return null;
  }
  return (
    <Caption color={error ? COLORS.rose : COLORS.textMuted} style={styles.message}>
      {error || hint}
    </Caption>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
