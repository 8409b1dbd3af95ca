import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that goes back after a slow request. It does nothing if the user has left meanwhile,
 * when `goBack` would close whichever screen is open now.
 */
export function useLeaveScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
