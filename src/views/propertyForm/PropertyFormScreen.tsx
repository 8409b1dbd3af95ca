import type { ReactElement } from 'react';
import { object } from 'yup';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { UnitSystemControl } from '../../components/UnitSystemControl';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToast } from '../../hooks/useToast';
import { selectUnitSystem } from '../../store/preferences/selectors';
import { saveProperty } from '../../store/records/propertyThunks';
import { selectProperty } from '../../store/records/selectors';
import { nameSchema } from '../../utils/nameSchema';
import type { RootScreenProps } from '../navigation/routes';
import { ArchiveSection } from './ArchiveSection';
import { DeletePropertyRow } from './DeletePropertyRow';

const formSchema = object({ name: nameSchema });

export function PropertyFormScreen({ navigation, route }: RootScreenProps<'PropertyForm'>): ReactElement {
  const { propertyId } = route.params;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const property = useAppSelector((state) => (propertyId ? selectProperty(state, propertyId) : undefined));
  const defaultUnits = useAppSelector(selectUnitSystem);
  const form = useRecordForm({
    initialValues: {
      name: property?.name ?? '',
      units: property?.units ?? defaultUnits,
      isArchiveEnabled: property?.isArchiveEnabled ?? false,
    },
    validationSchema: formSchema,
    save: (values) => dispatch(saveProperty({ ...values, id: propertyId, name: values.name.trim() })),
    onSaved: (saved) => {
      if (propertyId) {
        showToast('Property saved');
        navigation.goBack();
      } else {
        navigation.popTo('Tabs', {
          screen: 'PropertiesTab',
          params: { screen: 'PropertyDetail', params: { propertyId: saved.id }, initial: false },
        });
      }
    },
  });
  const { formik } = form;

  return (
    <Screen
      title={propertyId ? 'Property settings' : 'New property'}
      kind="form"
      footer={<SaveFooter label="Save property" form={form} />}
    >
      <TextField
        label="Name"
        placeholder="A hotel, a club or your home"
        value={formik.values.name}
        error={formik.submitCount > 0 ? formik.errors.name : null}
        autoFocus={!propertyId}
        autoCapitalize="words"
        onChangeText={formik.handleChange('name')}
      />
      <Section title="Units" footnote="Everyone on this property sees these units, and so does its PDF.">
        <UnitSystemControl
          value={formik.values.units}
          onChange={(units) => void formik.setFieldValue('units', units)}
        />
      </Section>
      {property && (
        <>
          <ArchiveSection
            isEnabled={formik.values.isArchiveEnabled}
            onChange={(isEnabled) => void formik.setFieldValue('isArchiveEnabled', isEnabled)}
          />
          <DeletePropertyRow
            property={property}
            onDeleting={() => formik.resetForm()}
            onDeleted={() =>
              navigation.popTo('Tabs', {
                screen: 'PropertiesTab',
                params: { screen: 'Properties', pop: true },
              })
            }
          />
        </>
      )}
    </Screen>
  );
}
