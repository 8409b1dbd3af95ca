import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../components/theme/useTheme';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { signInWithSingleSignOn, type SingleSignOnOutcome } from '../../store/session/thunks';
import { describeApiError } from '../../utils/api/errors';

function describeOutcome(outcome: SingleSignOnOutcome): string | null {
  if (outcome.status !== 'failed') {
    return null;
  }
  return outcome.errorCode === 'email_not_verified'
    ? 'Your organization hasn’t verified your email address. Sign in with an emailed code instead.'
    : 'Single sign-on didn’t finish. Try again, or use an emailed code.';
}

export function SingleSignOnButton(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [failure, setFailure] = useState<string | null>(null);
  const signIn = useAsyncAction(async () => {
    setFailure(null);
    setFailure(await dispatch(signInWithSingleSignOn()).then(describeOutcome, describeApiError));
  });
  return (
    <>
      <Row>
        <View style={styles.rule} />
        <Text variant="secondary" color="textMuted">
          or
        </Text>
        <View style={styles.rule} />
      </Row>
      {failure !== null && <Notice tone="danger" message={failure} />}
      <Button
        label="Use single sign-on"
        variant="outline"
        icon={KeyRound}
        isLoading={signIn.isRunning}
        onPress={signIn.run}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
