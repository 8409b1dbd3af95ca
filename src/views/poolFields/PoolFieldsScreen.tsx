import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PoolGate } from '../../components/PoolGate';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToast } from '../../hooks/useToast';
import { savePool } from '../../store/records/poolThunks';
import { getAvailableFields, groupFields, isRequiredField, toggleField } from '../../utils/pools/poolFields';
import { CHECK_LABELS, isParameterId, PARAMETERS } from '../../utils/records/parameters';
import type { FieldId, Pool } from '../../utils/records/types';
import type { RootScreenProps } from '../navigation/routes';

const TITLE = 'Reading form';
const LSI_INPUT_HINT = 'Needed for the saturation index';

const FIELD_HINTS: Partial<Record<FieldId, string>> = {
  tempF: LSI_INPUT_HINT,
  ta: LSI_INPUT_HINT,
  ch: LSI_INPUT_HINT,
  orp: 'From a controller or a meter',
  salt: 'For a salt chlorinator',
  borate: 'Changes how much acid the water needs',
  batherCount: 'People in the water',
};

export function PoolFieldsScreen({ route }: RootScreenProps<'PoolFields'>): ReactElement {
  return (
    <PoolGate requiredRole="owner" poolId={route.params.poolId} title={TITLE}>
      {({ pool }) => <PoolFieldsForm pool={pool} />}
    </PoolGate>
  );
}

function PoolFieldsForm({ pool }: { pool: Pool }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [initialValues] = useState({ fields: pool.fields });
  const { formik, ...form } = useRecordForm({
    initialValues,
    save: ({ fields }) => dispatch(savePool({ ...pool, fields })),
    onSaved: () => {
      showToast('Reading form saved');
      navigation.goBack();
    },
  });
  const { fields } = formik.values;

  function renderRow(fieldId: FieldId): ReactElement {
    const title = isParameterId(fieldId) ? PARAMETERS[fieldId].label : CHECK_LABELS[fieldId];
    if (isRequiredField(fieldId, pool.sanitizer)) {
      return <ListRow key={fieldId} title={title} value="Always shown" />;
    }
    return (
      <SwitchRow
        key={fieldId}
        title={title}
        subtitle={FIELD_HINTS[fieldId]}
        value={fields.includes(fieldId)}
        onChange={() => formik.setFieldValue('fields', toggleField(fields, fieldId))}
      />
    );
  }

  return (
    <Screen
      kind="form"
      title={TITLE}
      subtitle={pool.name}
      footer={<SaveFooter label="Save fields" form={form} />}
    >
      <Footnote>
        Choose what your team records for this {pool.kind}. Hiding a field keeps its earlier values.
      </Footnote>
      {groupFields(getAvailableFields(pool.sanitizer)).map(({ title, fieldIds }) => (
        <Section key={title} title={title}>
          <ListGroup>{fieldIds.map(renderRow)}</ListGroup>
        </Section>
      ))}
    </Screen>
  );
}
