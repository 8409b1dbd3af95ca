import type { ReactElement } from 'react';
import { DateTimeField } from '../../components/DateTimeField';
import { FieldError } from '../../components/FieldError';
import { InitialsField } from '../../components/InitialsField';
import { AmountField } from '../../components/dosing/AmountField';
import { ProductSelect } from '../../components/dosing/ProductSelect';
import { StrengthField } from '../../components/dosing/StrengthField';
import { ListGroup } from '../../components/ListGroup';
import { SaveFooter } from '../../components/SaveFooter';
import { Screen } from '../../components/Screen';
import { useTimeContext } from '../../hooks/useTimeContext';
import { PRODUCT_IDS, PRODUCTS } from '../../utils/chemistry/products';
import { describeEffect } from '../../utils/dosing/additionForm';
import { formatNameAndVolume } from '../../utils/pools/poolLabels';
import { DeleteAdditionButton } from './DeleteAdditionButton';
import { useAdditionForm } from './useAdditionForm';
import type { AdditionFormSubject } from './useSaveAddition';

export function AdditionForm({ title, ...subject }: AdditionFormSubject & { title: string }): ReactElement {
  const { poolContext, addition } = subject;
  const { pool, units, role } = poolContext;
  const nowMs = useTimeContext().now.at;
  const form = useAdditionForm(subject);
  const { values, setValues, errors, dose, isSubmitted } = form;
  const { productId } = values;
  return (
    <Screen
      kind="form"
      title={title}
      subtitle={formatNameAndVolume(pool, units)}
      footer={<SaveFooter label={addition ? 'Save changes' : 'Log as added'} form={form} />}
    >
      <ListGroup>
        <ProductSelect
          productIds={PRODUCT_IDS}
          value={productId}
          strengths={dose?.strengthPercent ? { [productId]: dose.strengthPercent } : {}}
          onChange={form.selectProduct}
        />
        <DateTimeField
          label="Added"
          mode="datetime"
          valueMs={values.addedAtMs ?? nowMs}
          maximumMs={nowMs}
          onChange={(addedAtMs) => setValues({ addedAtMs })}
        />
      </ListGroup>
      {errors.addedAt !== null && <FieldError message={errors.addedAt} />}
      <AmountField
        productId={productId}
        units={units}
        value={values.amount}
        hint={describeEffect(dose, pool.volumeGallons, units)}
        error={isSubmitted ? errors.amount : null}
        onChange={(amount) => setValues({ amount })}
      />
      {PRODUCTS[productId].strengthRange && (
        <StrengthField
          value={values.strength}
          error={isSubmitted ? errors.strength : null}
          onChange={(strength) => setValues({ strength })}
        />
      )}
      <InitialsField
        value={values.initials}
        isValidated={isSubmitted}
        onChange={(initials) => setValues({ initials })}
      />
      {addition && role === 'owner' && <DeleteAdditionButton addition={addition} units={units} />}
    </Screen>
  );
}
