import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, SectionHeader } from '../../../components';
import type { RootScreenProps } from '../../../navigation/rootStack';
import { DeleteConfirmation } from '../DeleteConfirmation';
import { DetailScreen, useDetailItem } from '../DetailScreen';
import { FormSheet } from '../FormSheet';
import { ChangePinForm, RenameKioskForm } from './KioskForms';
import { KioskStatusSection } from './KioskStatusSection';
import { useKioskConsole } from './useKioskConsole';

export function KioskDetailScreen({ route }: RootScreenProps<'KioskDetail'>) {
  const { t } = useTranslation();
  const { kiosksQuery, unpairKiosk } = useKioskConsole();
  const { data: kiosks } = useQuery(kiosksQuery);
  const kiosk = useDetailItem(
    kiosks?.find(({ id }) => id === route.params.kioskId),
  );
  const [dialog, setDialog] = useState<'rename' | 'pin' | 'unpair' | null>(
    null,
  );
  const closeDialog = () => setDialog(null);

  if (!kiosk) {
    return null;
  }
  return (
    <DetailScreen
      headerTitle={t('kioskManager.kiosk')}
      icon="tablet-mac"
      title={kiosk.name}
      subtitle={t('kioskManager.opens', { entryPoint: kiosk.entryPointName })}
    >
      <KioskStatusSection kiosk={kiosk} />
      <SectionHeader title={t('kioskManager.manage')} />
      <ListGroup>
        <ListRow
          icon="edit"
          title={t('kioskManager.rename.title')}
          hasChevron
          onPress={() => setDialog('rename')}
        />
        <ListRow
          icon="password"
          title={t('kioskManager.pin.change')}
          hasChevron
          onPress={() => setDialog('pin')}
        />
        <ListRow
          icon="link-off"
          iconTone="error"
          title={t('kioskManager.unpair.label')}
          onPress={() => setDialog('unpair')}
        />
      </ListGroup>

      <FormSheet
        isVisible={dialog === 'rename'}
        title={t('kioskManager.rename.title')}
        onClose={closeDialog}
      >
        <RenameKioskForm kiosk={kiosk} onSaved={closeDialog} />
      </FormSheet>
      <FormSheet
        isVisible={dialog === 'pin'}
        title={t('kioskManager.pin.change')}
        onClose={closeDialog}
      >
        <ChangePinForm kiosk={kiosk} onSaved={closeDialog} />
      </FormSheet>
      <DeleteConfirmation
        isVisible={dialog === 'unpair'}
        icon="link-off"
        title={t('kioskManager.unpair.title', { name: kiosk.name })}
        message={t('kioskManager.unpair.message')}
        confirmLabel={t('kiosk.paused.unpair.confirm')}
        successMessage={t('kioskManager.unpair.done')}
        deleteItem={() => unpairKiosk(kiosk.id)}
        onClose={closeDialog}
      />
    </DetailScreen>
  );
}
