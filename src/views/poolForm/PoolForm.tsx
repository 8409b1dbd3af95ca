import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToast } from '../../hooks/useToast';
import { savePool } from '../../store/records/poolThunks';
import {
  buildPoolContent,
  createPoolSchema,
  formatVolumeInput,
  getInitialPoolValues,
} from '../../utils/pools/poolForm';
import { POOL_KIND_LABELS, SANITIZER_LABELS, SURFACE_LABELS } from '../../utils/pools/poolLabels';
import type { Pool, Property } from '../../utils/records/types';
import { getVolumeUnitLabel } from '../../utils/units/volume';
import { ChoiceField } from './ChoiceField';
import { VolumeCalculatorSheet } from './VolumeCalculatorSheet';

export function PoolForm({ property, pool }: { property: Property; pool: Pool | undefined }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  // Fixed when the form opens: a sync must not change the meaning of the typed volume.
  const [units] = useState(property.units);
  const [initialValues] = useState(() => getInitialPoolValues(pool, units));
  const [isCalculatorOpen, setIsCalculatorOpen] = useState(false);
  const nameRef = useRef<TextInput>(null);
  const volumeRef = useRef<TextInput>(null);
  const { formik, ...form } = useRecordForm({
    initialValues,
    validationSchema: useMemo(() => createPoolSchema(units), [units]),
    save: (values) =>
      dispatch(savePool({ id: pool?.id, propertyId: property.id, ...buildPoolContent(values, pool, units) })),
    onSaved: ({ name }) => {
      showToast(pool ? 'Changes saved' : `${name} added`);
      navigation.goBack();
    },
    onInvalid: (errors) => (errors.name ? nameRef : volumeRef).current?.focus(),
  });
  const { values, setFieldValue } = formik;
  const errors = formik.submitCount > 0 ? formik.errors : {};

  return (
    <Screen
      kind="form"
      title={pool ? 'Pool details' : 'New pool or spa'}
      subtitle={property.name}
      footer={<SaveFooter label={pool ? 'Save changes' : `Add ${values.kind}`} form={form} />}
    >
      <TextField
        ref={nameRef}
        label="Name"
        placeholder={values.kind === 'spa' ? 'Spa' : 'Main pool'}
        value={values.name}
        error={errors.name}
        autoFocus={!pool}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => volumeRef.current?.focus()}
        onChangeText={(name) => setFieldValue('name', name)}
      />
      <ChoiceField
        label="Type"
        optionLabels={POOL_KIND_LABELS}
        value={values.kind}
        onChange={(kind) => setFieldValue('kind', kind)}
      />
      <TextField
        ref={volumeRef}
        label="Volume"
        hint="Every dose is worked out from this."
        suffix={getVolumeUnitLabel(units)}
        keyboardType="decimal-pad"
        value={values.volume}
        error={errors.volume}
        onChangeText={(volume) => setFieldValue('volume', volume)}
      />
      <Button
        label="Work it out from the size"
        icon={Ruler}
        variant="tonal"
        size="small"
        onPress={() => setIsCalculatorOpen(true)}
      />
      <ChoiceField
        label="Surface"
        optionLabels={SURFACE_LABELS}
        value={values.surface}
        onChange={(surface) => setFieldValue('surface', surface)}
      />
      <ChoiceField
        label="Sanitizer"
        optionLabels={SANITIZER_LABELS}
        value={values.sanitizer}
        onChange={(sanitizer) => setFieldValue('sanitizer', sanitizer)}
      />
      <ListGroup>
        <SwitchRow
          title="Indoors"
          subtitle="Indoor water needs no stabilizer"
          value={values.isIndoor}
          onChange={(isIndoor) => setFieldValue('isIndoor', isIndoor)}
        />
      </ListGroup>
      {!pool && (
        <Footnote>
          It starts with the usual targets. You can change them, and add fields such as salt, in its settings.
        </Footnote>
      )}
      <VolumeCalculatorSheet
        isVisible={isCalculatorOpen}
        units={units}
        onClose={() => setIsCalculatorOpen(false)}
        onUse={(volumeGallons) => setFieldValue('volume', formatVolumeInput(volumeGallons, units))}
      />
    </Screen>
  );
}
