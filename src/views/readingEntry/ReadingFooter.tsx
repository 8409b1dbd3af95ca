import { type ReactElement, useCallback } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { SaveFailedNotice } from '../../components/SaveFailedNotice';
import { Row } from '../../components/Stack';
import { SPACING } from '../../components/theme/tokens';
import type { RecordForm } from '../../hooks/useRecordForm';
import { RecordUnavailableError } from '../../store/records/ChangeSet';
import { areInitialsValid, normalizeInitials } from '../../utils/readings/initials';
import type { ReadingFormValues } from '../../utils/readings/readingForm';
import { splitBound, toggleBound } from '../../utils/readings/readingInput';
import type { ReadingFormErrors } from '../../utils/readings/readingSchema';
import type { Bound, ParameterId } from '../../utils/records/types';
import { FooterInitialsField } from './FooterInitialsField';
import { ToolbarKeys } from './ToolbarKeys';
import type { InputControls, InputId } from './useInputFocus';

/** The window width, divided by the text scale, from which the toolbar's Save also shows the initials. */
const MIN_SIGNED_SAVE_WIDTH = 360;

interface ReadingFooterProps extends InputControls {
  form: RecordForm<ReadingFormValues>;
  parameterIds: ParameterId[];
  activeInputId: InputId | null;
  isEdit: boolean;
  isEditable: boolean;
  isKeyboardVisible: boolean;
}

export function ReadingFooter(props: ReadingFooterProps): ReactElement {
  const { form, parameterIds, activeInputId, isEdit, isEditable, focusInput } = props;
  const { values, submitCount, setFieldValue, setValues } = form.formik;
  const errors: ReadingFormErrors = submitCount > 0 ? form.formik.errors : {};
  const inputIds: InputId[] = [...parameterIds, 'note'];
  const activeIndex = inputIds.findIndex((inputId) => inputId === activeInputId);
  const activeParameterId = parameterIds[activeIndex];
  const hasToolbar = isEditable && activeIndex >= 0;
  // The keyboard leaves room for one row, so initials that need no attention give way to the toolbar.
  const isSingleRow = hasToolbar && props.isKeyboardVisible && areInitialsValid(values.initials);
  const saveLabel = isEdit ? 'Save changes' : 'Save reading';
  const { width, fontScale } = useWindowDimensions();
  const toolbarSaveLabel =
    width / fontScale >= MIN_SIGNED_SAVE_WIDTH ? `Save as ${normalizeInitials(values.initials)}` : 'Save';
  const saveProps = {
    isLoading: form.isSaving,
    isDisabled: !isEditable,
    onPress: form.submit,
    style: styles.save,
  };

  const toggleActiveBound = useCallback(
    (bound: Bound) => {
      if (activeParameterId) {
        void setValues((current) => ({
          ...current,
          [activeParameterId]: toggleBound(current[activeParameterId], bound),
        }));
        focusInput(activeParameterId);
      }
    },
    [activeParameterId, setValues, focusInput],
  );

  return (
    <>
      {form.saveError instanceof RecordUnavailableError ? (
        <FieldError message="This reading was deleted meanwhile. The owner can restore it, and then you can save." />
      ) : (
        form.hasSaveFailed && <SaveFailedNotice />
      )}
      {errors.measurements !== undefined && <FieldError message={errors.measurements} />}
      {hasToolbar && (
        <Row gap="xs" role="toolbar" aria-label="Keyboard">
          <ToolbarKeys
            previousInputId={inputIds[activeIndex - 1]}
            nextInputId={inputIds[activeIndex + 1]}
            focusInput={focusInput}
            bound={activeParameterId ? splitBound(values[activeParameterId]).bound : null}
            onToggleBound={activeParameterId && toggleActiveBound}
            isCompact={isSingleRow}
          />
          {isSingleRow && (
            <Button {...saveProps} label={toolbarSaveLabel} accessibilityLabel={saveLabel} size="small" />
          )}
        </Row>
      )}
      {errors.initials !== undefined && <FieldError message={errors.initials} />}
      {!isSingleRow && (
        <Row gap="sm" align="stretch">
          <FooterInitialsField
            label={isEdit ? 'Edited by' : 'Initials'}
            text={values.initials}
            isActive={activeInputId === 'initials'}
            isInvalid={errors.initials !== undefined}
            isEditable={isEditable}
            onChange={setFieldValue}
            registerInput={props.registerInput}
            onInputFocus={props.onInputFocus}
          />
          <Button {...saveProps} label={saveLabel} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ save: { flex: 1, paddingHorizontal: SPACING.xs } });
