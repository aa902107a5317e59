import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Animated, StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../components';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { colors, radii, shadows, sizes } from '../theme';
import type { TabDefinition } from './tabs';

const ACTIVE_TAB_WEIGHT = 2.5;

interface TabProps {
  tab: TabDefinition;
  isActive: boolean;
  onPress(): void;
}

function Tab({ tab, isActive, onPress }: TabProps) {
  const flexGrow = useAnimatedNumber(isActive ? ACTIVE_TAB_WEIGHT : 1, { affectsLayout: true });
  return (
    <Animated.View style={[styles.slot, { flexGrow }]}>
      <Touchable
        role="tab"
        aria-label={tab.label}
        aria-selected={isActive}
        onPress={onPress}
        style={[styles.tab, isActive && styles.activeTab]}
      >
        <Icon icon={tab.icon} color={isActive ? 'text' : 'onDarkSecondary'} size={21} />
        {isActive && (
          <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {tab.label}
          </AppText>
        )}
      </Touchable>
    </Animated.View>
  );
}

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: TabDefinition[] }) {
  return (
    <View
      role="tablist"
      style={[styles.bar, { bottom: Math.max(insets.bottom, sizes.tabBarMargin) }]}
    >
      {tabs.map((tab, index) => (
        <Tab
          key={tab.screen}
          tab={tab}
          isActive={index === state.index}
          onPress={() => navigation.navigate(tab.screen)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: sizes.tabBarMargin,
    right: sizes.tabBarMargin,
    height: sizes.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.dark,
    boxShadow: shadows.floating,
  },
  slot: { flexBasis: 0 },
  tab: {
    height: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  activeTab: { backgroundColor: colors.accent },
});
