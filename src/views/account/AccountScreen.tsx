import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { Button } from '../../components/Button';
import { LegalLinks } from '../../components/LegalLinks';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OfflineNotice } from '../../components/OfflineNotice';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToast } from '../../hooks/useToast';
import { changeDisplayName } from '../../store/account/thunks';
import { selectUser } from '../../store/session/selectors';
import { nameSchema } from '../../utils/nameSchema';
import type { RootScreenProps } from '../navigation/routes';

const formSchema = object({ displayName: nameSchema });

export function AccountScreen({ navigation }: RootScreenProps<'Account'>): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const leaveScreen = useLeaveScreen();
  const isOnline = useIsOnline();
  const user = useAppSelector(selectUser);
  const { formik, submit, isSaving, saveError } = useRecordForm({
    initialValues: { displayName: user?.displayName ?? '' },
    validationSchema: formSchema,
    save: ({ displayName }) => dispatch(changeDisplayName(displayName.trim())),
    onSaved: () => {
      showToast('Name saved');
      leaveScreen();
    },
  });
  return (
    <Screen
      title="Your account"
      subtitle={user?.email}
      footer={
        <Button
          label="Save name"
          isLoading={isSaving}
          isDisabled={!isOnline || !formik.dirty}
          onPress={submit}
        />
      }
    >
      <OfflineNotice action="change your account" />
      <TextField
        label="Name"
        placeholder="Your name or job title"
        hint="Your team sees it in the member list and beside your edits."
        value={formik.values.displayName}
        error={formik.submitCount > 0 ? formik.errors.displayName : null}
        autoComplete="name"
        autoCapitalize="words"
        onChangeText={formik.handleChange('displayName')}
      />
      <RequestErrorNotice error={saveError} />
      <ListGroup>
        <ListRow
          title="Delete account"
          icon={Trash}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <LegalLinks />
    </Screen>
  );
}
