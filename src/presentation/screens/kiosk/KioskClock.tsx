import { getWallClockAt } from '../../../domain/wallClock';
import { AppText } from '../../components';
import { useContainer } from '../../hooks/useContainer';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormatter } from '../../hooks/useDateFormatter';

const REFRESH_INTERVAL_MS = 5000;

/** Shows server time in the building's zone, since nobody maintains a lobby tablet's own clock. */
export function KioskClock({ utcOffsetMinutes }: { utcOffsetMinutes: number }) {
  const { socket } = useContainer().kiosk;
  const { formatTime, formatLongDate } = useDateFormatter();
  useCurrentTime(REFRESH_INTERVAL_MS);
  const now = getWallClockAt(socket.getServerTimeMs(), utcOffsetMinutes);

  return (
    <AppText variant="kioskCaption">{`${formatTime(now)} · ${formatLongDate(
      now,
    )}`}</AppText>
  );
}
