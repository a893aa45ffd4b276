import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { joinSpokenParts } from '../../utils/textFormat';
import { ScalePressable } from '../effects/ScalePressable';
import { AppText, Caption } from './AppText';
import { Chevron } from './Icon';
import { RowFill } from './Row';

/** A row of a list card. With `onPress` it is a button, and `trailing` defaults to a chevron. */
export function ListRow({
  leading,
  title,
  titleVariant,
  titleColor,
  subtitle,
  onPress,
  trailing = onPress && <Chevron />,
  style,
  children,
  ...pressableProps
}) {
  const content = (
    <>
      {leading}
      <RowFill>
        <AppText variant={titleVariant} color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
        {children}
      </RowFill>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <ScalePressable
      label={joinSpokenParts(title, subtitle)}
      onPress={onPress}
      style={[styles.row, style]}
      {...pressableProps}
    >
      {content}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.md,
  },
});
