import type { ReactElement } from 'react';
import type { RecordForm } from '../../hooks/useRecordForm';
import { useTimeContext } from '../../hooks/useTimeContext';
import { type PoolEventValues, resolveEventMs } from '../../utils/compliance/poolEventForm';
import { DateTimeField } from '../DateTimeField';
import { InitialsField } from '../InitialsField';
import { ListGroup } from '../ListGroup';
import { TextField } from '../TextField';

interface PoolEventFieldsProps<Values extends PoolEventValues> {
  formik: RecordForm<Values>['formik'];
  timeLabel: string;
  noteLabel: string;
  earliestMs?: number;
}

/** The time, note and initials of a closure, a reopening or an incident. */
export function PoolEventFields<Values extends PoolEventValues>(
  props: PoolEventFieldsProps<Values>,
): ReactElement {
  const { formik, timeLabel, noteLabel, earliestMs } = props;
  const { now } = useTimeContext();
  const isSubmitted = formik.submitCount > 0;
  return (
    <>
      <TextField
        label={noteLabel}
        multiline
        value={formik.values.note}
        error={isSubmitted ? formik.getFieldMeta('note').error : undefined}
        onChangeText={formik.handleChange('note')}
      />
      <ListGroup>
        <DateTimeField
          label={timeLabel}
          mode="datetime"
          valueMs={resolveEventMs(formik.values.atMs, now.at, earliestMs)}
          maximumMs={now.at}
          onChange={(atMs) => void formik.setFieldValue('atMs', atMs)}
        />
      </ListGroup>
      <InitialsField
        value={formik.values.initials}
        isValidated={isSubmitted}
        onChange={(initials) => void formik.setFieldValue('initials', initials)}
      />
    </>
  );
}
