import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useCorrectedClock } from '../../hooks/useCorrectedClock';
import { usePlatform } from '../../hooks/usePlatform';
import type { PoolContext } from '../../hooks/usePoolContext';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToast } from '../../hooks/useToast';
import { selectInitials, selectProductStrengths } from '../../store/preferences/selectors';
import { productStrengthChanged } from '../../store/preferences/slice';
import { saveAddition } from '../../store/records/eventThunks';
import {
  type AdditionFormValues,
  describeOversizedAddition,
  getAdditionFormValues,
  getAdditionFields,
  type ParsedAdditionForm,
  parseAdditionForm,
} from '../../utils/dosing/additionForm';
import { EMPTY_AMOUNT_INPUT, formatStrengthInput } from '../../utils/dosing/amountInput';
import { getInitialProduct, getStrength } from '../../utils/dosing/purposes';
import type { Addition, ProductId, Reading } from '../../utils/records/types';

export interface AdditionFormSubject {
  poolContext: PoolContext;
  reading: Reading;
  /** Absent for a new addition. */
  addition?: Addition;
}

interface AdditionFormState extends ParsedAdditionForm {
  values: AdditionFormValues;
  setValues: (changes: Partial<AdditionFormValues>) => void;
  selectProduct: (productId: ProductId) => void;
  isSubmitted: boolean;
  isSaving: boolean;
  hasSaveFailed: boolean;
  submit: () => void;
}

export function useAdditionForm({
  poolContext: { pool, units },
  reading,
  addition,
}: AdditionFormSubject): AdditionFormState {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const getNow = useCorrectedClock();
  const { clock } = usePlatform();
  const initials = useAppSelector(selectInitials);
  const strengths = useAppSelector((state) => selectProductStrengths(state, pool.id));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const getProductValues = (
    productId: ProductId,
  ): Pick<AdditionFormValues, 'productId' | 'amount' | 'strength'> => ({
    productId,
    amount: EMPTY_AMOUNT_INPUT,
    strength: formatStrengthInput(getStrength(strengths, productId)),
  });

  const { formik, submit, isSaving, hasSaveFailed } = useRecordForm<AdditionFormValues, void>({
    initialValues: addition
      ? getAdditionFormValues(addition, units)
      : {
          ...getProductValues(getInitialProduct(pool)),
          addedAtMs: null,
          initials,
        },
    save,
    onSaved: () => {
      showToast(addition ? 'Addition saved' : 'Addition logged');
      navigation.goBack();
    },
  });
  const { values } = formik;
  const parsed = parseAdditionForm(values, { reading, addition, units, nowMs: getNow().at });

  async function save(): Promise<void> {
    const { dose } = parsed;
    if (!dose) {
      throw new Error('The addition form was submitted without a valid amount and strength.');
    }
    const at = values.addedAtMs ?? getNow().at;
    const isTimeKept = addition && at === Date.parse(addition.addedAt);
    const utcOffsetMinutes = isTimeKept ? addition.utcOffsetMinutes : clock.getUtcOffsetMinutes(at);
    const fields = getAdditionFields(dose, { at, utcOffsetMinutes }, values.initials);
    await dispatch(saveAddition({ ...fields, id: addition?.id, poolId: pool.id, readingId: reading.id }));
    if (!addition && dose.strengthPercent !== null) {
      dispatch(
        productStrengthChanged({
          poolId: pool.id,
          productId: dose.productId,
          strengthPercent: dose.strengthPercent,
        }),
      );
    }
  }

  async function confirmAndSubmit(): Promise<void> {
    setIsSubmitted(true);
    if (!parsed.isValid || !parsed.dose) {
      return;
    }
    const message = describeOversizedAddition(parsed.dose, pool.volumeGallons, units);
    if (
      message === null ||
      (await confirm({
        title: 'Is the amount right?',
        message,
        confirmLabel: 'Yes, log it',
        cancelLabel: 'Change it',
      }))
    ) {
      submit();
    }
  }

  const setValues = (changes: Partial<AdditionFormValues>): void =>
    void formik.setValues((previous) => ({ ...previous, ...changes }));

  return {
    ...parsed,
    values,
    setValues,
    selectProduct: (productId) => setValues({ ...getProductValues(productId), amount: values.amount }),
    isSubmitted,
    isSaving,
    hasSaveFailed,
    submit: () => void confirmAndSubmit(),
  };
}
