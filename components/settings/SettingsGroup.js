import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Overline } from '../ui/AppText';

export function SettingsGroup({ title, children }) {
  return (
    <>
      <Overline role="heading" style={styles.title}>
        {title}
      </Overline>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
