import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useGlossary } from '../../hooks/useGlossary';
import { Overline } from './AppText';
import { IconButton } from './Button';
import { Row } from './Row';

function HeaderBar({ title, leading, trailing }) {
  const { contentWidth } = useContentLayout();
  return (
    <Row style={[styles.bar, { width: contentWidth }]}>
      <View style={styles.slot}>{leading}</View>
      <Overline role="heading" color={COLORS.goldLight} isCentered isDense style={styles.title}>
        {title}
      </Overline>
      <View style={styles.slot}>{trailing}</View>
    </Row>
  );
}

function TermsButton({ termKeys }) {
  const showTerms = useGlossary();
  return (
    <IconButton
      icon="book-outline"
      label="Explain the terms on this screen"
      isOutlined
      onPress={() => showTerms(termKeys)}
    />
  );
}

/** The header of a tab. `termKeys` are the glossary keys of the terms that the screen shows. */
export function TabHeader({ title, termKeys }) {
  const openSettings = () => router.navigate('/settings');
  return (
    <HeaderBar
      title={title}
      leading={<TermsButton termKeys={termKeys} />}
      trailing={
        <IconButton icon="settings-outline" label="Settings" isOutlined onPress={openSettings} />
      }
    />
  );
}

export function StackHeader({ title, termKeys }) {
  const closeScreen = useCloseScreen();
  return (
    <HeaderBar
      title={title}
      leading={<IconButton icon="chevron-back" label="Back" isOutlined onPress={closeScreen} />}
      trailing={termKeys && <TermsButton termKeys={termKeys} />}
    />
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'center', paddingBottom: SPACING.sm },
  slot: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  title: { flex: 1, fontSize: 13, lineHeight: 18, letterSpacing: 2.2 },
});
