import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnitSummary } from '../../../../domain/api';
import { OfflineBanner, PagedList } from '../../../components';
import { EmptyDirectory } from '../EmptyDirectory';
import { FormSheet } from '../FormSheet';
import { ListSearch, NoSearchMatches } from '../ListSearch';
import { ManagerTab } from '../ManagerTab';
import { TabAction } from '../TabAction';
import { useManagerConsole } from '../useManagerConsole';
import { useSearchMatches } from '../useSearchMatches';
import { UnitForm } from './UnitForm';
import { UnitRow } from './UnitRow';

const getUnitText = (unit: UnitSummary) =>
  `${unit.label} ${unit.directoryName}`;

export function DirectoryScreen() {
  const { t } = useTranslation();
  const query = useQuery(useManagerConsole().unitsQuery);
  const unitCount = query.data?.length ?? 0;
  const [searchText, setSearchText] = useState('');
  const units = useSearchMatches(query.data, getUnitText, searchText);
  const [sheet, setSheet] = useState<{ unit?: UnitSummary } | null>(null);
  const addUnit = () => setSheet({});
  const closeSheet = () => setSheet(null);

  return (
    <ManagerTab
      title={t('manager.tabs.directory')}
      action={
        <TabAction label={t('common.add')} icon="add" onPress={addUnit} />
      }
      toolbar={
        (query.isLoading || unitCount > 0) && (
          <ListSearch
            label={
              query.isLoading
                ? t('common.search')
                : t('manager.directory.search', { count: unitCount })
            }
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
    >
      <PagedList
        query={query}
        items={units}
        header={<OfflineBanner updatedAtMs={query.dataUpdatedAt} />}
        renderItem={(unit, position) => (
          <UnitRow
            unit={unit}
            position={position}
            onPress={() => setSheet({ unit })}
          />
        )}
        emptyState={
          unitCount > 0 ? (
            <NoSearchMatches />
          ) : (
            <EmptyDirectory tab="directory" icon="apartment" onAdd={addUnit} />
          )
        }
      />
      <FormSheet
        isVisible={sheet !== null}
        title={
          sheet?.unit
            ? t('manager.unit', { label: sheet.unit.label })
            : t('manager.directory.form.addTitle')
        }
        onClose={closeSheet}
      >
        <UnitForm unit={sheet?.unit} onClose={closeSheet} />
      </FormSheet>
    </ManagerTab>
  );
}
