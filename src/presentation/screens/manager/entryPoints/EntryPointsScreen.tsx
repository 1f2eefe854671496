import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntryPointSummary } from '../../../../domain/api';
import {
  EmptyState,
  ListRow,
  OfflineBanner,
  PagedList,
} from '../../../components';
import { ENTRY_POINT_ICONS } from '../../../constants';
import { useEntryPoints } from '../../../hooks/useEntryPoints';
import { ManagerTab } from '../ManagerTab';
import { ServerButton } from '../ServerButton';
import { TabAction } from '../TabAction';
import { ControllerSheet } from './ControllerSheet';
import { EnabledToggle } from './EnabledToggle';
import { EntryPointSheet } from './EntryPointSheet';
import { getEntryPointStatus } from './entryPointStatus';
import { ReviewBanner } from './ReviewBanner';

export function EntryPointsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useEntryPoints();
  const entryPoints = query.data ?? [];
  const [isAdding, setIsAdding] = useState(false);
  const [connectingId, setConnectingId] = useState<string>();

  function renderControl(entryPoint: EntryPointSummary) {
    if (entryPoint.hasController || !entryPoint.enabled) {
      return <EnabledToggle entryPoint={entryPoint} />;
    }
    return (
      <ServerButton
        label={t('manager.controller.connect')}
        aria-label={t('manager.controller.connectNamed', {
          name: entryPoint.name,
        })}
        variant="tonal"
        size="compact"
        onPress={() => setConnectingId(entryPoint.id)}
      />
    );
  }

  return (
    <ManagerTab
      title={t('manager.entryPoints.title')}
      action={
        <TabAction
          label={t('common.add')}
          icon="add"
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <PagedList
        query={query}
        items={entryPoints}
        header={
          <>
            <OfflineBanner updatedAtMs={query.dataUpdatedAt} />
            <ReviewBanner />
          </>
        }
        renderItem={(entryPoint, position) => (
          <ListRow
            title={entryPoint.name}
            icon={ENTRY_POINT_ICONS[entryPoint.kind]}
            {...getEntryPointStatus(t, entryPoint)}
            control={renderControl(entryPoint)}
            position={position}
            onPress={() =>
              navigation.navigate('EntryPointDetail', {
                entryPointId: entryPoint.id,
              })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="meeting-room"
            title={t('manager.entryPoints.empty.title')}
            message={t('manager.entryPoints.empty.message')}
            action={
              <ServerButton
                label={t('manager.entryPoints.empty.action')}
                icon="add"
                onPress={() => setIsAdding(true)}
              />
            }
          />
        }
      />
      <EntryPointSheet
        isVisible={isAdding}
        onClose={() => setIsAdding(false)}
      />
      <ControllerSheet
        entryPoint={entryPoints.find(({ id }) => id === connectingId)}
        onClose={() => setConnectingId(undefined)}
      />
    </ManagerTab>
  );
}
