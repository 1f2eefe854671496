import { format } from 'date-fns';
import { useEffect, useState } from 'react';

const CLOCK_INTERVAL_MS = 10_000;

/** Draws a phone's status bar and home indicator over the safe-area insets. */
export function SystemBars() {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <>
      <div className="status-bar" data-time={format(now, 'h:mm')} aria-hidden />
      <div className="home-indicator" />
    </>
  );
}
