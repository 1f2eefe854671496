import {
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  format,
  isSameMonth,
  parseISO,
  startOfMonth,
  startOfWeek,
} from 'date-fns';
import { useState } from 'react';

/** Dates have the form `2027-01-15`. */
interface CalendarProps {
  locale: string;
  selectedDate: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect(date: string): void;
}

export function Calendar({
  locale,
  selectedDate,
  minimumDate,
  maximumDate,
  onSelect,
}: CalendarProps) {
  const [month, setMonth] = useState(startOfMonth(parseISO(selectedDate)));
  const days = eachDayOfInterval({
    start: startOfWeek(month),
    end: endOfMonth(month),
  });

  function renderDay(day: Date) {
    const date = format(day, 'yyyy-MM-dd');
    if (!isSameMonth(day, month)) {
      return <span key={date} />;
    }
    return (
      <button
        key={date}
        aria-label={date}
        aria-pressed={date === selectedDate}
        disabled={date < (minimumDate ?? date) || date > (maximumDate ?? date)}
        onClick={() => onSelect(date)}
      >
        {day.getDate()}
      </button>
    );
  }

  return (
    <div className="calendar" data-month={format(month, 'yyyy-MM')}>
      <header>
        <strong>
          {month.toLocaleDateString(locale, { month: 'long', year: 'numeric' })}
        </strong>
        <button
          className="icon"
          aria-label="Previous month"
          onClick={() => setMonth(addMonths(month, -1))}
        >
          chevron_left
        </button>
        <button
          className="icon"
          aria-label="Next month"
          onClick={() => setMonth(addMonths(month, 1))}
        >
          chevron_right
        </button>
      </header>
      <div className="calendar-days">
        {days.slice(0, 7).map(day => (
          <small key={day.getDay()}>
            {day.toLocaleDateString(locale, { weekday: 'narrow' })}
          </small>
        ))}
        {days.map(renderDay)}
      </div>
    </div>
  );
}
