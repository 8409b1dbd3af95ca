import { type ReactElement, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';
import { Button } from '../../components/Button';
import { CODE_LENGTH, CodeField } from '../../components/CodeField';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { requestSignInCode, verifySignInCode } from '../../store/session/thunks';
import { describeApiError } from '../../utils/api/errors';
import { ResendButton } from './ResendButton';

interface CodeStepProps {
  email: string;
  requestId: string;
  onCodeResent: (requestId: string) => void;
  onChangeEmail: () => void;
}

export function CodeStep({ email, requestId, onCodeResent, onChangeEmail }: CodeStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string | null>(null);
  const showError = (cause: unknown): void => setError(describeApiError(cause));
  const verify = useAsyncAction((fullCode: string) =>
    dispatch(verifySignInCode({ email, code: fullCode, requestId })).catch(showError),
  );
  const resend = useAsyncAction(() => {
    changeCode('');
    return dispatch(requestSignInCode(email)).then(onCodeResent, showError);
  });

  function changeCode(newCode: string): void {
    setCode(newCode);
    setError(null);
    if (newCode.length === CODE_LENGTH) {
      verify.run(newCode);
    }
  }

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onChangeEmail();
      return true;
    });
    return () => subscription.remove();
  }, [onChangeEmail]);

  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="value">
          Check your email
        </Text>
        <Text color="textMuted">We sent a code to {email}. It works for 10 minutes.</Text>
      </Column>
      <CodeField value={code} error={error} onChange={changeCode} />
      <Button
        label="Sign in"
        isDisabled={code.length < CODE_LENGTH}
        isLoading={verify.isRunning}
        onPress={() => changeCode(code)}
      />
      <Row justify="space-between" gap="none" wrap>
        <Button label="Change email" variant="text" size="small" onPress={onChangeEmail} />
        <ResendButton key={requestId} isSending={resend.isRunning} onPress={resend.run} />
      </Row>
    </>
  );
}
