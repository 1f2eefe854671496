import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { zAccessCodeStatus, type AccessCodeDetail } from '../../../domain/api';
import {
  Banner,
  Button,
  EmptyState,
  FilterPills,
  LargeHeader,
  PagedList,
  Screen,
} from '../../components';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SPACING } from '../../constants';
import { useIsOffline } from '../../hooks/useIsOffline';
import { CodeRow } from './CodeRow';
import { CreateCodeSheet } from './CreateCodeSheet';
import { useBuildingTime } from './useBuildingTime';
import { useCodeList, type CodeFilter } from './useCodeList';

const FILTERS: CodeFilter[] = ['all', ...zAccessCodeStatus.options];

export function CodesScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const time = useBuildingTime();
  const [filter, setFilter] = useState<CodeFilter>('all');
  const [isCreating, setIsCreating] = useState(false);
  const { query, codes, hasNoCodes, activeCount, activeLimit } = useCodeList(
    filter,
    time.nowMs,
  );
  const isAtLimit = activeLimit !== undefined && activeCount >= activeLimit;

  const filterOptions = FILTERS.map(value => ({
    value,
    label:
      value === 'active' && activeCount > 0
        ? t('codes.filters.activeWithCount', { activeCount })
        : t(`codes.filters.${value}`),
  }));

  const createButtonProps = {
    icon: 'add',
    isDisabled: isOffline || isAtLimit,
    onPress() {
      setFilter('all');
      setIsCreating(true);
    },
  } as const;

  function getSectionTitle({ status }: AccessCodeDetail) {
    return status === 'active'
      ? t('codes.sections.active', { activeCount, activeLimit })
      : t('codes.sections.past');
  }

  const header = (
    <>
      <LargeHeader
        title={t('codes.title')}
        action={
          !hasNoCodes && (
            <Button
              label={t('codes.create')}
              size="compact"
              {...createButtonProps}
            />
          )
        }
      />
      {!hasNoCodes && (
        <FilterPills
          label={t('codes.filters.label')}
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
      )}
    </>
  );

  const banners = (
    <>
      <OfflineBanner updatedAtMs={query.dataUpdatedAt} style={styles.banner} />
      {isAtLimit && (
        <Banner
          tone="warning"
          icon="info"
          title={t('codes.limit.title', { activeLimit })}
          message={t('codes.limit.message')}
          style={styles.banner}
        />
      )}
    </>
  );

  const emptyState =
    hasNoCodes || filter === 'all' ? (
      <EmptyState
        icon="pin"
        title={t('codes.empty.title')}
        message={t('codes.empty.message')}
        action={<Button label={t('codes.createCode')} {...createButtonProps} />}
      />
    ) : (
      <EmptyState
        icon="pin"
        tone="neutral"
        title={t(`codes.empty.${filter}`)}
        action={
          <Button
            label={t('codes.empty.showAll')}
            variant="link"
            onPress={() => setFilter('all')}
          />
        }
      />
    );

  return (
    <Screen header={header} isScrollable={false}>
      <PagedList
        query={query}
        items={codes}
        header={banners}
        emptyState={emptyState}
        getSectionTitle={getSectionTitle}
        renderItem={(accessCode, position) => (
          // Without the key, a recycled row would show its open Revoke action on another code.
          <CodeRow
            key={accessCode.id}
            accessCode={accessCode}
            position={position}
            time={time}
          />
        )}
      />
      <CreateCodeSheet
        isVisible={isCreating}
        onClose={() => setIsCreating(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.sm, marginBottom: 0 },
});
