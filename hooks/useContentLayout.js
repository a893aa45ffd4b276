import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING, TAB_BAR } from '../constants/theme';

/** Below this content width, in dp divided by the font scale, rows of tiles stack or shrink. */
const COMPACT_WIDTH = 320;

/** Returns the width of a screen's content column, and the padding that clears the system bars. */
export function useContentLayout() {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const availableWidth = width - insets.left - insets.right - 2 * SPACING.lg;
  const contentWidth = Math.min(availableWidth, SIZES.maxContentWidth);
  const bottomMargin = Math.max(insets.bottom, SPACING.md);

  return {
    contentWidth,
    isCompact: contentWidth / fontScale < COMPACT_WIDTH,
    topPadding: Math.max(insets.top + SPACING.xs, SPACING.lg),
    bottomMargin,
    bottomPadding: insets.bottom + SPACING.xl,
    tabBarPadding: bottomMargin + TAB_BAR.height + TAB_BAR.medallionOffset + SPACING.lg,
  };
}
