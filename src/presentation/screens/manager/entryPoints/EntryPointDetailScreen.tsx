import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader } from '../../../components';
import { ENTRY_POINT_ICONS } from '../../../constants';
import { useEntryPoints } from '../../../hooks/useEntryPoints';
import type { RootScreenProps } from '../../../navigation/rootStack';
import { DetailScreen, useDetailItem } from '../DetailScreen';
import { ControllerSheet } from './ControllerSheet';
import { DeleteEntryPointButton } from './DeleteEntryPointButton';
import { EnabledToggle } from './EnabledToggle';
import { EntryPointSheet } from './EntryPointSheet';
import { getControllerStatus } from './entryPointStatus';

export function EntryPointDetailScreen({
  route,
}: RootScreenProps<'EntryPointDetail'>) {
  const { t } = useTranslation();
  const entryPoint = useDetailItem(
    useEntryPoints().data?.find(({ id }) => id === route.params.entryPointId),
  );
  const [openSheet, setOpenSheet] = useState<'edit' | 'controller'>();
  const closeSheet = () => setOpenSheet(undefined);

  if (!entryPoint) {
    return null;
  }
  return (
    <DetailScreen
      headerTitle={t('manager.entryPoints.detail.title')}
      icon={ENTRY_POINT_ICONS[entryPoint.kind]}
      title={entryPoint.name}
      subtitle={t(`common.entryPointKind.${entryPoint.kind}`)}
    >
      <ListGroup>
        <ListRow
          icon="lock-open"
          title={t('manager.entryPoints.detail.enabled')}
          subtitle={
            entryPoint.enabled
              ? t('manager.entryPoints.detail.enabledHint')
              : t('manager.entryPoints.detail.disabledHint')
          }
          control={<EnabledToggle entryPoint={entryPoint} />}
        />
        <ListRow
          icon="edit"
          title={t('manager.entryPoints.detail.edit')}
          hasChevron
          onPress={() => setOpenSheet('edit')}
        />
      </ListGroup>
      <SectionHeader title={t('manager.controller.section')} />
      <ListGroup>
        <ListRow
          icon="sensors"
          title={t('manager.controller.status')}
          {...getControllerStatus(t, entryPoint)}
        />
        <ListRow
          icon="vpn-key"
          title={
            entryPoint.hasController
              ? t('manager.controller.replaceTitle')
              : t('manager.controller.connectTitle')
          }
          hasChevron
          onPress={() => setOpenSheet('controller')}
        />
      </ListGroup>
      <DeleteEntryPointButton entryPoint={entryPoint} />
      <EntryPointSheet
        isVisible={openSheet === 'edit'}
        entryPoint={entryPoint}
        onClose={closeSheet}
      />
      <ControllerSheet
        entryPoint={openSheet === 'controller' ? entryPoint : undefined}
        onClose={closeSheet}
      />
    </DetailScreen>
  );
}
