import { Image, StyleSheet, View } from 'react-native';
import markImage from '../../assets/brand/mark.png';
import { SPACING } from '../../constants/theme';
import { useContentLayout } from '../../hooks/useContentLayout';
import { Heading, Paragraph } from './AppText';
import { Button } from './Button';

/** An empty or error state: the emblem, a title, one sentence and one action. */
export function StateMessage({ title, message, actionLabel, onAction, children }) {
  const emblemSize = useContentLayout().isCompact ? 72 : 112;
  return (
    <View style={styles.container}>
      <Image
        aria-hidden
        source={markImage}
        style={[styles.emblem, { width: emblemSize, height: emblemSize }]}
      />
      <Heading isCentered>{title}</Heading>
      <Paragraph isCentered style={styles.message}>
        {message}
      </Paragraph>
      <View style={styles.actions}>
        <Button label={actionLabel} onPress={onAction} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  emblem: { marginBottom: SPACING.sm },
  message: { maxWidth: 290 },
  actions: { minWidth: 220, maxWidth: '100%', marginTop: SPACING.lg, gap: SPACING.sm },
});
