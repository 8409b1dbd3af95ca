import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Building from 'lucide-react-native/icons/building-2';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactElement, useContext } from 'react';
import { View } from 'react-native';
import { Icon, type IconSource } from '../../components/Icon';
import { Text } from '../../components/Text';
import { RADII, SPACING } from '../../components/theme/tokens';
import { createThemedStyles } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';
import type { TabParamList } from './routes';

const TABS: Record<keyof TabParamList, { label: string; icon: IconSource }> = {
  PropertiesTab: { label: 'Properties', icon: Building },
  Calculator: { label: 'Calculator', icon: FlaskConical },
  Trends: { label: 'Trends', icon: ChartLine },
  Logbook: { label: 'Logbook', icon: BookOpenText },
  Settings: { label: 'Settings', icon: Settings },
};

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  route: BottomTabBarProps['state']['routes'][number];
  isSelected: boolean;
}

/** Memoized, because the bar renders whenever any screen opens. */
const Tab = memo(function Tab({ route, isSelected, navigation }: TabProps): ReactElement {
  const styles = useStyles();
  const { label, icon } = TABS[route.name as keyof TabParamList];
  const color = isSelected ? 'primary' : 'textMuted';

  function selectTab(): void {
    // The stack inside a selected tab returns to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon source={icon} size={22} color={color} />
      </View>
      <Text
        variant={isSelected ? 'tabSelected' : 'tab'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => (
        <Tab key={route.key} route={route} isSelected={index === state.index} navigation={navigation} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    width: 54,
    height: 30,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
