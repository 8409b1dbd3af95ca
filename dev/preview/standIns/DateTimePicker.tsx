import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import type { DateTimePickerProps } from '../../../src/utils/platform/ports';

const DATE_FORMAT = moment.HTML5_FMT.DATE;
const TIME_FORMAT = moment.HTML5_FMT.TIME;

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { title, mode, valueMs, maximumMs = Infinity } = props;
  const [date, setDate] = useState(moment(valueMs).format(DATE_FORMAT));
  const [time, setTime] = useState(moment(valueMs).format(TIME_FORMAT));
  const selectedTime = moment(`${date}T${time}`, moment.HTML5_FMT.DATETIME_LOCAL, true);
  const maximumDate = Number.isFinite(maximumMs) ? moment(maximumMs).format(DATE_FORMAT) : undefined;

  return (
    <Modal transparent aria-label={title} onRequestClose={() => props.onCancel()}>
      <div className="picker-backdrop">
        <div className="picker-sheet">
          <h2>{title}</h2>
          <div className="picker-row">
            {mode !== 'time' && (
              <label>
                Date
                <input
                  type="date"
                  value={date}
                  max={maximumDate}
                  onChange={(event) => setDate(event.target.value)}
                />
              </label>
            )}
            {mode !== 'date' && (
              <label>
                Time
                <input type="time" value={time} onChange={(event) => setTime(event.target.value)} />
              </label>
            )}
          </div>
          <div className="picker-row">
            <button onClick={() => props.onCancel()}>Cancel</button>
            <button
              className="primary"
              disabled={!selectedTime.isValid()}
              onClick={() => props.onConfirm(Math.min(selectedTime.valueOf(), maximumMs))}
            >
              Done
            </button>
          </div>
        </div>
      </div>
    </Modal>
  );
}
