import type { FetchStatus } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { SkeletonList, type SkeletonListProps } from './SkeletonList';

/** The members of a TanStack Query result that decide what replaces missing data. */
export interface QueryState {
  data: unknown;
  isError: boolean;
  fetchStatus: FetchStatus;
  refetch(): Promise<unknown>;
}

interface QueryPlaceholderProps extends SkeletonListProps {
  query: QueryState;
}

/** The offline, error or loading state of a `query` that has no data yet. */
export function QueryPlaceholder({
  query,
  hasSectionHeader,
}: QueryPlaceholderProps) {
  const { t } = useTranslation();
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon="cloud-off"
        tone="neutral"
        title={t('common.nothingCached.title')}
        message={t('common.nothingCached.message')}
      />
    );
  }
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  return <SkeletonList hasSectionHeader={hasSectionHeader} />;
}
