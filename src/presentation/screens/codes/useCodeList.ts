import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { applyExpiry } from '../../../domain/accessCodes';
import type { AccessCodePage, AccessCodeStatus } from '../../../domain/api';
import { useContainer } from '../../hooks/useContainer';
import { useCurrentBuilding } from '../../hooks/useCurrentBuilding';

export type CodeFilter = AccessCodeStatus | 'all';

function selectCodes(
  data: InfiniteData<AccessCodePage> | undefined,
  filter: CodeFilter,
  nowMs: number,
) {
  return (data?.pages ?? [])
    .flatMap(page => page.items)
    .map(accessCode => applyExpiry(accessCode, nowMs))
    .filter(({ status }) => filter === 'all' || status === filter);
}

export function useCodeList(filter: CodeFilter, nowMs: number) {
  const { getListOptions } = useContainer().accessCodes;
  const buildingId = useCurrentBuilding().id;
  const allCodes = useInfiniteQuery(getListOptions(buildingId)).data;
  const query = useInfiniteQuery(
    getListOptions(buildingId, filter === 'all' ? undefined : filter),
  );

  // The unfiltered list answers a filter at once, and offline.
  const codes = selectCodes(query.data ?? allCodes, filter, nowMs);
  const activeCodes = codes.filter(({ status }) => status === 'active');
  const pastCodes = codes.filter(({ status }) => status !== 'active');
  const firstPage = allCodes?.pages[0];

  return {
    query,
    codes: [...activeCodes, ...pastCodes],
    hasNoCodes: firstPage?.items.length === 0,
    activeCount: selectCodes(allCodes, 'active', nowMs).length,
    activeLimit: firstPage?.activeLimit,
  };
}
