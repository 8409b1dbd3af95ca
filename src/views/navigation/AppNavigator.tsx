import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useTheme } from '../../components/theme/useTheme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useReminderCleanup } from '../../hooks/useReminderCleanup';
import { selectAppPhase } from '../../store/session/selectors';
import { SignInScreen } from '../signIn/SignInScreen';
import { StartingScreen } from '../startup/StartingScreen';
import { StorageErrorScreen } from '../startup/StorageErrorScreen';
import { BackgroundTasks } from './BackgroundTasks';
import { RootNavigator } from './RootNavigator';

export function AppNavigator(): ReactElement {
  const theme = useTheme();
  const phase = useAppSelector(selectAppPhase);
  useReminderCleanup();
  return (
    <>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      {phase === 'starting' && <StartingScreen />}
      {phase === 'signedOut' && <SignInScreen />}
      {phase === 'storageError' && <StorageErrorScreen />}
      {phase === 'ready' && (
        <NavigationContainer theme={theme.navigation} documentTitle={{ enabled: false }}>
          <RootNavigator />
          <BackgroundTasks />
        </NavigationContainer>
      )}
    </>
  );
}
