import { type ReactElement, useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { Section } from '../../components/Section';
import { Column, Row } from '../../components/Stack';
import type { PoolContext } from '../../hooks/usePoolContext';
import type { RecordForm } from '../../hooks/useRecordForm';
import { splitIntoBatches } from '../../utils/collections';
import { groupFields } from '../../utils/pools/poolFields';
import { describeField } from '../../utils/readings/fieldHints';
import {
  type ReadingFormContext,
  type ReadingFormValues,
  toggleTotalChlorine,
} from '../../utils/readings/readingForm';
import type { ParameterId } from '../../utils/records/types';
import { ParameterField } from './ParameterField';
import type { InputControls, InputId } from './useInputFocus';

/** Window widths, divided by the text scale. */
const MIN_TWO_COLUMN_WIDTH = 290;
const MIN_STATUS_LABEL_WIDTH = 370;

interface ParameterSectionsProps extends InputControls {
  parameterIds: ParameterId[];
  formik: RecordForm<ReadingFormValues>['formik'];
  formContext: ReadingFormContext;
  context: PoolContext;
  activeInputId: InputId | null;
}

export function ParameterSections(props: ParameterSectionsProps): ReactElement[] {
  const { parameterIds, formik, formContext, context, activeInputId, ...controls } = props;
  const { values, submitCount, setFieldValue, setValues } = formik;
  const { focusInput } = controls;
  const { width, fontScale } = useWindowDimensions();
  const isEditable = context.role !== 'viewer';
  const columnCount = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;

  // Each field derives its own error, so the whole form is validated on a keystroke only after a refused save.
  const wasSubmitted = submitCount > 0;
  const changeField = useCallback(
    (id: ParameterId, text: string) => void setFieldValue(id, text, wasSubmitted),
    [setFieldValue, wasSubmitted],
  );
  const toggleTotal = useCallback(() => {
    void setValues((current) => toggleTotalChlorine(current, formContext));
    focusInput('cc');
  }, [setValues, formContext, focusInput]);

  function renderField(parameterId: ParameterId): ReactElement {
    const index = parameterIds.indexOf(parameterId);
    // "8" on the way to "82" is not yet a mistake.
    const isErrorVisible = wasSubmitted || activeInputId !== parameterId;
    const description = describeField(parameterId, values, {
      ...formContext,
      ranges: context.ranges,
      summary: context.summary,
    });
    return (
      <ParameterField
        key={parameterId}
        {...controls}
        {...description}
        parameterId={parameterId}
        text={values[parameterId]}
        error={isErrorVisible ? description.error : null}
        nextInputId={parameterIds[index + 1] ?? 'note'}
        isTotalChlorine={parameterId === 'cc' && values.isTotalChlorine}
        hasStatusLabel={columnCount === 1 || width / fontScale >= MIN_STATUS_LABEL_WIDTH}
        hasAutoFocus={isEditable && !formContext.original && index === 0}
        isEdit={formContext.original !== null}
        isEditable={isEditable}
        onChange={changeField}
        onToggleTotalChlorine={toggleTotal}
      />
    );
  }

  return groupFields(parameterIds).map(({ title, fieldIds }) => (
    <Section key={title} title={title}>
      <Column>
        {splitIntoBatches(fieldIds, columnCount).map((row) => (
          <Row key={row[0]}>{row.map(renderField)}</Row>
        ))}
      </Column>
    </Section>
  ));
}
