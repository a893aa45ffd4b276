import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { applyOpacity, COLORS, GRADIENTS, RADII, TAB_BAR } from '../../constants/theme';
import { useContentLayout } from '../../hooks/useContentLayout';
import { TabBarItem } from './TabBarItem';

const TABS = [
  { routeName: 'forecast', label: 'Forecast', icon: 'calendar-clear-outline' },
  { routeName: 'chart', label: 'Chart', icon: 'aperture-outline' },
  { routeName: 'index', label: 'Today', icon: 'sunny', isRaised: true },
  { routeName: 'sky', label: 'Sky', icon: 'moon-outline' },
  { routeName: 'history', label: 'History', icon: 'time-outline' },
];

const MAX_BAR_WIDTH = 480;
const BAR_PADDING = 6;
const INDICATOR_WIDTH = 26;
const INDICATOR_SPRING = { duration: 350, dampingRatio: 0.75 };
// Android draws no blur behind the pill, so content would show through it sharply.
const PILL_OPACITY = Platform.OS === 'android' ? 0.98 : 0.88;
const PILL_GRADIENT = GRADIENTS.hero.map((color) => applyOpacity(color, PILL_OPACITY));
const SCRIM_GRADIENT = [COLORS.transparent, COLORS.background];

function SelectionIndicator({ centerX }) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(centerX - INDICATOR_WIDTH / 2, INDICATOR_SPRING) }],
  }));
  return <Animated.View style={[styles.indicator, positionStyle]} />;
}

/** The floating tab bar. It takes the `state` and `navigation` of the tab navigator. */
export function TabBar({ state, navigation }) {
  const { width } = useWindowDimensions();
  const { bottomMargin } = useContentLayout();
  const barWidth = Math.min(width - 2 * TAB_BAR.margin, MAX_BAR_WIDTH);
  const tabWidth = (barWidth - 2 * BAR_PADDING) / TABS.length;
  const selectedIndex = TABS.findIndex((tab) => tab.routeName === state.routes[state.index].name);

  function selectTab(routeName) {
    const route = state.routes.find(({ name }) => name === routeName);
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View style={[styles.container, { paddingBottom: bottomMargin }]}>
      <LinearGradient colors={SCRIM_GRADIENT} style={styles.scrim} />
      <View role="tablist" style={[styles.bar, { width: barWidth }]}>
        <BlurView tint="dark" intensity={40} style={styles.pill}>
          <LinearGradient colors={PILL_GRADIENT} style={StyleSheet.absoluteFill} />
        </BlurView>
        <SelectionIndicator centerX={BAR_PADDING + (selectedIndex + 0.5) * tabWidth} />
        {TABS.map(({ routeName, ...itemProps }, index) => (
          <TabBarItem
            key={routeName}
            {...itemProps}
            isSelected={index === selectedIndex}
            onPress={() => selectTab(routeName)}
          />
        ))}
      </View>
    </View>
  );
}

const bottomEdge = { position: 'absolute', left: 0, right: 0, bottom: 0 };

const styles = StyleSheet.create({
  container: { ...bottomEdge, alignItems: 'center', pointerEvents: 'box-none' },
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: BAR_PADDING,
    pointerEvents: 'box-none',
  },
  pill: {
    ...bottomEdge,
    height: TAB_BAR.height,
    overflow: 'hidden',
    borderRadius: TAB_BAR.radius,
    borderWidth: 1,
    borderColor: COLORS.borderField,
  },
  indicator: {
    position: 'absolute',
    left: 0,
    bottom: 7,
    width: INDICATOR_WIDTH,
    height: 3,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.goldLight,
  },
});
