import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { NumberTile } from '../../components/NumberTile';
import { PoolGate } from '../../components/PoolGate';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { PoolContext } from '../../hooks/usePoolContext';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToast } from '../../hooks/useToast';
import { savePool } from '../../store/records/poolThunks';
import {
  createLimitsSchema,
  formatLimitTexts,
  getLimitSections,
  getLimitUnit,
  parseLimitTexts,
} from '../../utils/compliance/closureLimitsForm';
import { getDefaultClosureLimits } from '../../utils/targets/poolDefaults';
import type { RootScreenProps } from '../navigation/routes';

const TITLE = 'Closure limits';

export function ClosureLimitsScreen({ route }: RootScreenProps<'ClosureLimits'>): ReactElement {
  return (
    <PoolGate requiredRole="owner" poolId={route.params.poolId} title={TITLE}>
      {(context) => <ClosureLimitsForm context={context} />}
    </PoolGate>
  );
}

function ClosureLimitsForm({ context: { pool, units } }: { context: PoolContext }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const form = useRecordForm({
    initialValues: formatLimitTexts(pool.closureLimits, units),
    validationSchema: createLimitsSchema(units),
    save: (texts) => dispatch(savePool({ ...pool, closureLimits: parseLimitTexts(texts, units).limits })),
    onSaved: () => {
      showToast('Closure limits saved');
      navigation.goBack();
    },
  });
  const { formik } = form;
  const defaultTexts = formatLimitTexts(getDefaultClosureLimits(pool.kind), units);
  return (
    <Screen
      title={TITLE}
      subtitle={pool.name}
      kind="form"
      footer={<SaveFooter label="Save limits" form={form} />}
    >
      <Notice
        title="CDC model code; check your local code"
        message="A reading beyond a limit shows “Keep swimmers out”. An empty limit is not checked."
      />
      {getLimitSections(pool.sanitizer).map(({ title, rows }) => (
        <Section key={title} title={title}>
          {rows.map((row, rowIndex) => (
            <Row key={rowIndex} gap="sm">
              {row.map(({ id, label }) => (
                <NumberTile
                  key={id}
                  label={label}
                  aria-label={`${title}: ${label}`}
                  unit={getLimitUnit(id, units)}
                  hint={`CDC ${defaultTexts[id]}`}
                  value={formik.values[id]}
                  error={formik.errors[id]}
                  onChangeText={formik.handleChange(id)}
                />
              ))}
            </Row>
          ))}
        </Section>
      ))}
      <Button
        label="Reset to the CDC model code"
        variant="text"
        size="small"
        onPress={() => void formik.setValues(defaultTexts)}
      />
    </Screen>
  );
}
