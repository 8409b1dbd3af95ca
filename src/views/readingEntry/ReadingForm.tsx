import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FieldError } from '../../components/FieldError';
import { ListGroup } from '../../components/ListGroup';
import { Notice } from '../../components/Notice';
import { LsiHero } from '../../components/readings/LsiHero';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../hooks/useAppStore';
import type { PoolContext } from '../../hooks/usePoolContext';
import { selectProperties } from '../../store/records/selectors';
import { summarizeLsi } from '../../utils/readings/lsiSummary';
import { listHoldParameters } from '../../utils/compliance/contamination';
import { getFormFields, parseMeasurements } from '../../utils/readings/readingForm';
import type { ReadingFormErrors } from '../../utils/readings/readingSchema';
import { CHECK_IDS, isParameterId } from '../../utils/records/parameters';
import type { Reading } from '../../utils/records/types';
import { formatVolume } from '../../utils/units/volume';
import { CheckField, ReadingTextField } from './DetailFields';
import { ParameterSections } from './ParameterSections';
import { ReadingFooter } from './ReadingFooter';
import { ChosenTimeNotice, TimeButton } from './TimeControls';
import { type InputId, useInputFocus } from './useInputFocus';
import { useReadingForm } from './useReadingForm';

/** The window height, divided by the text scale, below which the gauge is always compact. */
const MIN_FULL_GAUGE_HEIGHT = 640;

interface ReadingFormProps {
  context: PoolContext;
  /** Null for a new reading. */
  reading: Reading | null;
  onSaved: (reading: Reading) => void;
}

export function ReadingForm({ context, reading, onSaved }: ReadingFormProps): ReactElement {
  const { pool, property, units, role } = context;
  // Pools of different properties often share a name.
  const hasSeveralProperties = useAppSelector((state) => selectProperties(state).length > 1);
  // Fixed when the form opens: a sync must not change the meaning of typed text, or hide a filled field.
  const [formContext] = useState({ units, original: reading });
  const [fieldIds] = useState(() => {
    const holdFields = listHoldParameters(context.summary.activeIncident, units);
    return getFormFields({ fields: [...pool.fields, ...holdFields] }, reading);
  });
  const parameterIds = fieldIds.filter(isParameterId);
  const checkIds = CHECK_IDS.filter((checkId) => fieldIds.includes(checkId));
  const focus = useInputFocus();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { height, fontScale } = useWindowDimensions();
  const form = useReadingForm({ poolId: pool.id, formContext, onSaved, onInvalid: focusFirstError });
  const { values, errors, setFieldValue } = form.formik;
  const isEditable = role !== 'viewer';
  const fieldProps = { isEditable, onChange: setFieldValue };
  const textFieldProps = {
    ...fieldProps,
    registerInput: focus.registerInput,
    onInputFocus: focus.onInputFocus,
  };

  function focusFirstError(formErrors: ReadingFormErrors): void {
    const inputIds: InputId[] = [...parameterIds, 'note', 'testerInitials', 'initials'];
    const inputId = formErrors.measurements ? inputIds[0] : inputIds.find((id) => formErrors[id]);
    if (inputId) {
      focus.focusInput(inputId);
    }
  }

  return (
    <Screen
      kind="form"
      title={reading ? 'Edit reading' : 'New reading'}
      subtitle={`${pool.name} · ${hasSeveralProperties ? property.name : formatVolume(pool.volumeGallons, units)}`}
      headerAction={<TimeButton {...fieldProps} time={values.time} />}
      pinnedContent={
        <>
          {errors.time !== undefined && <FieldError message={errors.time} />}
          <LsiHero
            {...summarizeLsi(parseMeasurements(values, formContext))}
            isCompact={isKeyboardVisible || height / fontScale < MIN_FULL_GAUGE_HEIGHT}
          />
        </>
      }
      footer={
        <ReadingFooter
          {...focus}
          form={form}
          parameterIds={parameterIds}
          isEdit={reading !== null}
          isEditable={isEditable}
          isKeyboardVisible={isKeyboardVisible}
        />
      }
    >
      {!isEditable && (
        <Notice
          icon={Eye}
          title="You have read-only access"
          message="Ask the owner for editing rights to log readings."
        />
      )}
      {!reading && values.time && (
        <ChosenTimeNotice time={values.time} onReset={() => setFieldValue('time', null)} />
      )}
      <ParameterSections
        {...focus}
        parameterIds={parameterIds}
        formik={form.formik}
        formContext={formContext}
        context={context}
      />
      {checkIds.length > 0 && (
        <Section title="Checks">
          <ListGroup>
            {checkIds.map((checkId) => (
              <CheckField key={checkId} {...fieldProps} checkId={checkId} value={values[checkId]} />
            ))}
          </ListGroup>
        </Section>
      )}
      <ReadingTextField {...textFieldProps} inputId="note" text={values.note} error={errors.note} />
      {reading && (
        <ReadingTextField
          {...textFieldProps}
          inputId="testerInitials"
          text={values.testerInitials}
          error={errors.testerInitials}
        />
      )}
    </Screen>
  );
}
