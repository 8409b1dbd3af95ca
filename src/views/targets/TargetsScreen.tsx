import { useNavigation } from '@react-navigation/native';
import { type FormikErrors, getIn } from 'formik';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { Footnote } from '../../components/Footnote';
import { PoolGate } from '../../components/PoolGate';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { useAppDispatch } from '../../hooks/useAppStore';
import type { PoolContext } from '../../hooks/usePoolContext';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToast } from '../../hooks/useToast';
import { saveTargets } from '../../store/records/poolThunks';
import {
  createTargetsSchema,
  getTargetChanges,
  getTargetParameters,
  getTargetsFormValues,
  RANGE_KEYS,
  type TargetsFormValues,
} from '../../utils/pools/targetsForm';
import { getDefaultTargets } from '../../utils/targets/poolDefaults';
import type { RootScreenProps } from '../navigation/routes';
import { TargetCard } from './TargetCard';

const TITLE = 'Targets';
const VISIBLE_CARD_COUNT = 5;

export function TargetsScreen({ route }: RootScreenProps<'Targets'>): ReactElement {
  return (
    <PoolGate requiredRole="owner" poolId={route.params.poolId} title={TITLE}>
      {(context) => <TargetsForm {...context} />}
    </PoolGate>
  );
}

function TargetsForm({ pool, units, ranges }: PoolContext): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  // Fixed when the form opens, so that only the ranges edited here are saved.
  const [formContext] = useState({ units, ranges });
  const parameterIds = getTargetParameters(pool);
  const inputs = useRef<Record<string, TextInput | null>>({});
  const registerInput = useCallback((path: string, input: TextInput | null) => {
    inputs.current[path] = input;
  }, []);

  function focusFirstError(errors: FormikErrors<TargetsFormValues>): void {
    const paths = parameterIds.flatMap((parameterId) => RANGE_KEYS.map((key) => `${parameterId}.${key}`));
    const invalidPath = paths.find((path) => getIn(errors, path) !== undefined);
    if (invalidPath) {
      inputs.current[invalidPath]?.focus();
    }
  }

  const { formik, ...form } = useRecordForm({
    initialValues: useMemo(() => getTargetsFormValues(formContext), [formContext]),
    validationSchema: useMemo(() => createTargetsSchema(formContext), [formContext]),
    save: (values) => dispatch(saveTargets(pool.id, getTargetChanges(values, formContext))),
    onSaved: () => {
      showToast('Targets saved');
      navigation.goBack();
    },
    onInvalid: focusFirstError,
  });
  const resetToDefaults = () =>
    formik.setValues(getTargetsFormValues({ ...formContext, ranges: getDefaultTargets(pool) }));

  return (
    <Screen
      kind="form"
      title={TITLE}
      subtitle={pool.name}
      footer={<SaveFooter label="Save targets" form={form} />}
    >
      <Footnote>
        A value outside its range is flagged, and corrections aim for the ideal. Clear all three to have no
        target.
      </Footnote>
      {parameterIds.map((parameterId, index) => (
        <Deferred key={parameterId} isImmediate={index < VISIBLE_CARD_COUNT}>
          <TargetCard
            parameterId={parameterId}
            units={formContext.units}
            texts={formik.values[parameterId]}
            errors={formik.submitCount > 0 ? formik.errors[parameterId] : undefined}
            onChange={formik.setFieldValue}
            registerInput={registerInput}
          />
        </Deferred>
      ))}
      <Button
        label="Use the usual targets"
        icon={RotateCcw}
        variant="outline"
        size="small"
        onPress={resetToDefaults}
      />
    </Screen>
  );
}
