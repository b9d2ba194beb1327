import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {t} from 'i18next';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {useStyles} from '../context/ThemeContext';
import {SessionBar} from '../screens/liveSession/SessionBar';
import type {Theme} from '../theme';
import type {TabRoutes} from './routes';

const TABS = {
  TodayTab: {labelKey: 'common.tabs.today', icon: 'white-balance-sunny'},
  CalendarTab: {
    labelKey: 'common.tabs.calendar',
    icon: 'calendar-month-outline',
  },
  ClientsTab: {
    labelKey: 'common.tabs.clients',
    icon: 'account-multiple-outline',
  },
  SettingsTab: {labelKey: 'common.tabs.settings', icon: 'cog-outline'},
} as const;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles(createStyles);
  return (
    <View>
      <SessionBar />
      <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            routeKey={route.key}
            routeName={route.name as keyof TabRoutes}
            isSelected={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  routeKey: string;
  routeName: keyof TabRoutes;
  isSelected: boolean;
}

/** Memoised, since the bar renders whenever any screen opens or closes. */
const TabButton = memo(function MemoizedTabButton({
  routeKey,
  routeName,
  isSelected,
  navigation,
}: TabButtonProps) {
  const styles = useStyles(createStyles);
  const {labelKey, icon} = TABS[routeName];
  const color = isSelected ? 'primary' : 'textSecondary';

  function selectTab() {
    // On this event, the selected tab's stack returns to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    navigation.navigate(routeName);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}>
      <Icon name={icon} size={24} color={color} />
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'regular'}
        color={color}
        maxFontSizeMultiplier={1.3}>
        {t(labelKey)}
      </Text>
    </Touchable>
  );
});

const createStyles = ({colors, spacing}: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
    tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm},
  });
