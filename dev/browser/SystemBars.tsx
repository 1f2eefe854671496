import { format } from 'date-fns';
import { useEffect, useState } from 'react';

const CLOCK_INTERVAL_MS = 10_000;
const STATUS_BAR_FONTS = ['500 15px Roboto', '16px MaterialIcons-Regular'];

/** Draws a phone's status bar and home indicator over the safe-area insets. */
export function SystemBars() {
  const [now, setNow] = useState(Date.now);
  const [areFontsLoaded, setAreFontsLoaded] = useState(false);

  // Chromium does not repaint the status bar's text mask when a font loads.
  useEffect(() => {
    void Promise.all(
      STATUS_BAR_FONTS.map(font => document.fonts.load(font)),
    ).then(() => setAreFontsLoaded(true));
  }, []);

  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return (
    <>
      {areFontsLoaded && (
        <div
          className="status-bar"
          data-time={format(now, 'h:mm')}
          aria-hidden
        />
      )}
      <div className="home-indicator" />
    </>
  );
}
