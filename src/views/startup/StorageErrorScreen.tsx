import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SPACING } from '../../components/theme/tokens';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { retryStorage } from '../../store/session/thunks';

export function StorageErrorScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const retry = useAsyncAction(() => dispatch(retryStorage()));
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={DatabaseZap}
          title="Your logbook couldn’t be opened"
          message="Nothing was changed or erased. Check that the phone has free space, then try again. Don’t reinstall the app: that would erase readings that haven’t synced."
        >
          <Button label="Try again" isLoading={retry.isRunning} onPress={retry.run} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.lg },
});
