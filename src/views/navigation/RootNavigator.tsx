import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';
import type { RootStackParamList } from './routes';
import { SCREEN_GROUPS } from './screenGroups';
import { STACK_OPTIONS } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {SCREEN_GROUPS.flatMap((group) => Object.entries(group.stack)).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name as keyof RootStackParamList}
          component={component as ComponentType}
        />
      ))}
    </Stack.Navigator>
  );
}
