import type { StackNavigationOptions } from '@react-navigation/stack';

/** Each screen draws its own header. */
export const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
