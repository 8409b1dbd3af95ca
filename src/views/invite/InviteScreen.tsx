import type { ReactElement } from 'react';
import { object } from 'yup';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/EmailField';
import { OfflineNotice } from '../../components/OfflineNotice';
import { OptionCard } from '../../components/OptionCard';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToast } from '../../hooks/useToast';
import { inviteMember } from '../../store/members/thunks';
import { selectProperty } from '../../store/records/selectors';
import type { InviteRequest, Member } from '../../utils/api/types';
import { emailSchema } from '../../utils/emailSchema';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '../../utils/roleLabels';
import type { RootScreenProps } from '../navigation/routes';

const formSchema = object({ email: emailSchema });

export function InviteScreen({ route }: RootScreenProps<'Invite'>): ReactElement {
  const { propertyId } = route.params;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const leaveScreen = useLeaveScreen();
  const isOnline = useIsOnline();
  const property = useAppSelector((state) => selectProperty(state, propertyId));
  const { formik, submit, isSaving, saveError } = useRecordForm<InviteRequest, Member>({
    initialValues: { email: '', role: 'editor' },
    validationSchema: formSchema,
    save: ({ email, role }) => dispatch(inviteMember(propertyId, { email: email.trim(), role })),
    onSaved: ({ email }) => {
      showToast(`Invite sent to ${email}`);
      leaveScreen();
    },
  });
  return (
    <Screen
      title="Invite"
      subtitle={property?.name}
      kind="form"
      footer={<Button label="Send invite" isLoading={isSaving} isDisabled={!isOnline} onPress={submit} />}
    >
      <OfflineNotice action="send the invite" />
      <EmailField
        value={formik.values.email}
        error={formik.submitCount > 0 ? formik.errors.email : null}
        hint="They sign in to Clearwell with this address."
        autoFocus
        returnKeyType="done"
        onChangeText={formik.handleChange('email')}
      />
      <RequestErrorNotice error={saveError} />
      <Section title="Role">
        {(['editor', 'viewer'] as const).map((role) => (
          <OptionCard
            key={role}
            title={ROLE_LABELS[role]}
            subtitle={ROLE_DESCRIPTIONS[role]}
            isSelected={formik.values.role === role}
            onPress={() => void formik.setFieldValue('role', role)}
          />
        ))}
      </Section>
    </Screen>
  );
}
