import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import { PropertiesScreen } from '../properties/PropertiesScreen';
import { PropertyDetailScreen } from '../propertyDetail/PropertyDetailScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import type { PropertiesStackParamList, TabParamList } from './routes';
import { SCREEN_GROUPS } from './screenGroups';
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
      {SCREEN_GROUPS.flatMap((group) => Object.entries(group.tabs ?? {})).map(([name, component]) => (
        <Tabs.Screen key={name} name={name as keyof TabParamList} component={component as ComponentType} />
      ))}
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
