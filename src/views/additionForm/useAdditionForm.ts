import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useCorrectedClock } from '../../hooks/useCorrectedClock';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useToast } from '../../hooks/useToast';
import { selectInitials, selectProductStrengths } from '../../store/preferences/selectors';
import {
  describeOversizedAddition,
  getAdditionFormValues,
  parseAdditionForm,
  type AdditionFormValues,
  type ParsedAdditionForm,
} from '../../utils/dosing/additionForm';
import { EMPTY_AMOUNT_INPUT, formatStrengthInput } from '../../utils/dosing/amountInput';
import { getInitialProduct, getStrength } from '../../utils/dosing/purposes';
import type { ProductId } from '../../utils/records/types';
import { useSaveAddition, type AdditionFormSubject } from './useSaveAddition';

interface AdditionFormState extends ParsedAdditionForm {
  values: AdditionFormValues;
  setValues: (changes: Partial<AdditionFormValues>) => void;
  selectProduct: (productId: ProductId) => void;
  isSubmitted: boolean;
  isSaving: boolean;
  hasSaveFailed: boolean;
  submit: () => void;
}

export function useAdditionForm(subject: AdditionFormSubject): AdditionFormState {
  const { reading, addition } = subject;
  const { pool, units } = subject.poolContext;
  const saveDose = useSaveAddition(subject);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const getNow = useCorrectedClock();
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
    await saveDose(dose, values);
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
