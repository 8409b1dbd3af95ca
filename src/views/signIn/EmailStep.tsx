import { useFormik } from 'formik';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/EmailField';
import { LegalLinks } from '../../components/LegalLinks';
import { Notice } from '../../components/Notice';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { selectExpiredSessionEmail, selectServerConfig } from '../../store/session/selectors';
import { requestSignInCode } from '../../store/session/thunks';
import { emailSchema } from '../../utils/emailSchema';
import { SingleSignOnButton } from './SingleSignOnButton';

const formSchema = object({ email: emailSchema });

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string, requestId: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const hasSessionExpired = useAppSelector(selectExpiredSessionEmail) !== null;
  const hasSingleSignOn = useAppSelector(selectServerConfig)?.isSingleSignOnEnabled;
  const sendCode = useAsyncAction(async (email: string) => {
    onCodeSent(email, await dispatch(requestSignInCode(email)));
  });
  const form = useFormik({
    initialValues: { email: initialEmail },
    validationSchema: formSchema,
    onSubmit: ({ email }) => sendCode.run(email.trim()),
  });

  return (
    <>
      {!isOnline && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title="Connect to sign in"
          message="Signing in needs Wi-Fi or mobile data."
        />
      )}
      {hasSessionExpired && (
        <Notice
          title="Sign in again to keep syncing"
          message="Everything you logged is still on this phone."
        />
      )}
      <EmailField
        value={form.values.email}
        error={form.submitCount > 0 ? form.errors.email : null}
        autoComplete="email"
        onChangeText={form.handleChange('email')}
        onSubmitEditing={() => form.handleSubmit()}
      />
      {isOnline && <RequestErrorNotice error={sendCode.error} />}
      <Button
        label={sendCode.error === null ? 'Email me a code' : 'Try again'}
        isLoading={sendCode.isRunning}
        onPress={form.handleSubmit}
      />
      {hasSingleSignOn && <SingleSignOnButton />}
      <Text variant="secondary" color="textMuted" align="center">
        After you sign in once, it works without a signal.
      </Text>
      <LegalLinks />
    </>
  );
}
