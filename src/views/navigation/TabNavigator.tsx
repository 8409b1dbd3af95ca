import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { CalculatorScreen } from '../calculator/CalculatorScreen';
import { LogbookScreen } from '../logbook/LogbookScreen';
import { PropertiesScreen } from '../properties/PropertiesScreen';
import { PropertyDetailScreen } from '../propertyDetail/PropertyDetailScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { TrendsScreen } from '../trends/TrendsScreen';
import type { PropertiesStackParamList, TabParamList } from './routes';
import { STACK_OPTIONS } from './stackOptions';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();
const PropertiesStack = createStackNavigator<PropertiesStackParamList>();

function PropertiesNavigator(): ReactElement {
  return (
    <PropertiesStack.Navigator screenOptions={STACK_OPTIONS}>
      <PropertiesStack.Screen name="Properties" component={PropertiesScreen} />
      <PropertiesStack.Screen name="PropertyDetail" component={PropertyDetailScreen} />
    </PropertiesStack.Navigator>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="PropertiesTab" component={PropertiesNavigator} />
      <Tabs.Screen name="Calculator" getComponent={() => CalculatorScreen} />
      <Tabs.Screen name="Trends" getComponent={() => TrendsScreen} />
      <Tabs.Screen name="Logbook" getComponent={() => LogbookScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
