import { useState } from 'react';
import { createPortal } from 'react-dom';
import type { DateTimePickerProps } from '../../../src/domain/platform/dateTimePicker';
import { Calendar } from './Calendar';
import { TimeField } from './TimeField';
import './picker.css';

const getDate = (value: string) => value.slice(0, 10);
const getTime = (value: string) => value.slice(11, 16);

/** Wall-clock strings sort in chronological order. */
function clampValue(value: string, minimum = value, maximum = value) {
  if (value < minimum) {
    return minimum;
  }
  return value > maximum ? maximum : value;
}

function PickerSheet(props: DateTimePickerProps) {
  const { mode, minimumValue, maximumValue } = props;
  const [date, setDate] = useState(getDate(props.value));
  const [time, setTime] = useState(getTime(props.value));

  function confirmValue() {
    props.onConfirm(clampValue(`${date}T${time}`, minimumValue, maximumValue));
  }

  return (
    <div className="picker" data-dark={props.isDark} data-mode={mode}>
      <div className="picker-backdrop" onClick={props.onCancel} />
      <div className="picker-card" role="dialog" aria-modal>
        {mode !== 'time' && (
          <Calendar
            locale={props.locale}
            selectedDate={date}
            minimumDate={minimumValue && getDate(minimumValue)}
            maximumDate={maximumValue && getDate(maximumValue)}
            onSelect={setDate}
          />
        )}
        {mode !== 'date' && (
          <TimeField locale={props.locale} value={time} onChange={setTime} />
        )}
        <button
          className="picker-action picker-confirm"
          disabled={time === ''}
          onClick={confirmValue}
        >
          {props.confirmLabel}
        </button>
      </div>
      <button className="picker-card picker-action" onClick={props.onCancel}>
        {props.cancelLabel}
      </button>
    </div>
  );
}

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  return props.isVisible
    ? createPortal(<PickerSheet {...props} />, document.body)
    : null;
}
