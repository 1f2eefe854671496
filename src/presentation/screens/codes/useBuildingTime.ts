import { getWallClockAt, type WallClock } from '../../../domain/wallClock';
import { useContainer } from '../../hooks/useContainer';
import { useCurrentBuilding } from '../../hooks/useCurrentBuilding';
import { useCurrentTime } from '../../hooks/useCurrentTime';

const REFRESH_INTERVAL_MS = 15_000;

export interface BuildingTime {
  nowMs: number;
  now: WallClock;
}

/** Server time on the building's clocks, which a wrong clock or zone on the phone cannot shift. */
export function useBuildingTime(): BuildingTime {
  const { socket } = useContainer();
  const { utcOffsetMinutes } = useCurrentBuilding();
  const nowMs = useCurrentTime(REFRESH_INTERVAL_MS, socket.getServerTimeMs);
  return { nowMs, now: getWallClockAt(nowMs, utcOffsetMinutes) };
}
