import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CalendarDaysIcon, ChartColumnIcon, SettingsIcon, UsersIcon } from '@/components/ui/icons';
import { layout } from '@/components/ui/layout';
import { Tappable } from '@/components/ui/Tappable';
import { useLocale } from '@/context/LocaleProvider';
import { MatchesScreen } from '@/screens/MatchesScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SquadScreen } from '@/screens/SquadScreen';
import { StatsScreen } from '@/screens/StatsScreen';
import { colors, fontScaleLimits, sizes, spacing } from '@/theme';

import type { TabParams } from '@/context/routes';
import { renderScreenScope } from './ScreenScope';

const Tabs = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: 'Matches', key: 'matches', Icon: CalendarDaysIcon, getComponent: () => MatchesScreen },
  { name: 'Squad', key: 'squad', Icon: UsersIcon, getComponent: () => SquadScreen },
  { name: 'Stats', key: 'stats', Icon: ChartColumnIcon, getComponent: () => StatsScreen },
  { name: 'Settings', key: 'settings', Icon: SettingsIcon, getComponent: () => SettingsScreen },
] as const;

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  isSelected: boolean;
}

function Tab({ tab: { name, key, Icon }, isSelected, navigation }: TabProps) {
  const { t } = useLocale();
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Tappable
      testID={`tab-${key}`}
      // iOS has no trait for "tab", and would announce plain text.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={isSelected}
      label={t(`tabs.${key}`)}
      onPress={() => navigation.navigate(name)}
      style={[layout.centered, styles.tab]}
    >
      <Icon size={22} color={colors[color]} />
      <AppText
        variant={isSelected ? 'smallLabel' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimits.fixed}
      >
        {t(`tabs.${key}`)}
      </AppText>
    </Tappable>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View role="tablist" style={[layout.page, styles.tabs]}>
        {TABS.map((tab, tabIndex) => (
          <Tab
            key={tab.key}
            tab={tab}
            isSelected={state.index === tabIndex}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

export function HomeTabs() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={renderScreenScope}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name, getComponent }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.headerSurface,
  },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, height: 58, gap: spacing.tiny },
});
