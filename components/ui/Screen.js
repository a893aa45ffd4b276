import { useState } from 'react';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { COLORS, SPACING } from '../../constants/theme';
import { useContentLayout } from '../../hooks/useContentLayout';
import { Starfield } from '../effects/Starfield';

/** The frame of every screen: the night sky, with the content below the status bar. */
export function Screen({ children }) {
  const { width, height } = useWindowDimensions();
  const { topPadding } = useContentLayout();
  return (
    <View style={[styles.screen, { paddingTop: topPadding }]}>
      <Starfield width={width} height={height} />
      {children}
    </View>
  );
}

/** Returns the props that make a scroll view or a list a screen's centered content column. */
function useScrollProps({ hasTabBar = false, gap = SPACING.md } = {}) {
  const { contentWidth, bottomPadding, tabBarPadding } = useContentLayout();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    // A hairline marks the edge that scrolled content passes under.
    style: [styles.scrollView, isScrolled && styles.scrolledEdge],
    onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
    scrollEventThrottle: 16,
    // Without this, the first tap while the keyboard is open would only close the keyboard.
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    contentContainerStyle: [
      styles.column,
      { width: contentWidth, gap, paddingBottom: hasTabBar ? tabBarPadding : bottomPadding },
    ],
  };
}

export function ScrollContent({ hasTabBar, ...scrollViewProps }) {
  return <ScrollView {...useScrollProps({ hasTabBar })} {...scrollViewProps} />;
}

/** A virtualized list. Its rows carry their own spacing, because it cannot measure a `gap`. */
export function ListContent({ hasTabBar, ...listProps }) {
  return (
    <FlatList
      {...useScrollProps({ hasTabBar, gap: 0 })}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}

/** Scrolling content that keeps the focused field `bottomOffset` dp above the keyboard. */
export function FormContent({ ref, bottomOffset = 56, children }) {
  return (
    <KeyboardAwareScrollView ref={ref} {...useScrollProps()} bottomOffset={bottomOffset}>
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Actions that stay at the bottom of a screen, below its scrolling content. */
export function ScreenFooter({ children }) {
  const { contentWidth, bottomMargin } = useContentLayout();
  const layoutStyle = { width: contentWidth, paddingBottom: bottomMargin + SPACING.xs };
  return <View style={[styles.footer, layoutStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  scrollView: { borderTopWidth: 1, borderTopColor: COLORS.transparent },
  scrolledEdge: { borderTopColor: COLORS.border },
  column: { flexGrow: 1, alignSelf: 'center', paddingTop: SPACING.xs },
  footer: { alignSelf: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
});
