/** `value` has the form `20:41`. */
interface TimeFieldProps {
  locale: string;
  value: string;
  onChange(value: string): void;
}

function renderOptions(optionCount: number) {
  return Array.from({ length: optionCount }, (_, index) => (
    <option key={index}>{String(index).padStart(2, '0')}</option>
  ));
}

/** A time input follows the browser's language, not `locale`, so a 24-hour locale gets selects. */
export function TimeField({ locale, value, onChange }: TimeFieldProps) {
  const formatter = new Intl.DateTimeFormat(locale, { hour: 'numeric' });
  const [hour, minute] = value.split(':');

  if (formatter.resolvedOptions().hour12) {
    return (
      <input
        className="time-field"
        type="time"
        value={value}
        onChange={event => onChange(event.target.value)}
      />
    );
  }
  return (
    <div className="time-field">
      <select
        value={hour}
        onChange={event => onChange(`${event.target.value}:${minute}`)}
      >
        {renderOptions(24)}
      </select>
      h
      <select
        value={minute}
        onChange={event => onChange(`${hour}:${event.target.value}`)}
      >
        {renderOptions(60)}
      </select>
    </div>
  );
}
