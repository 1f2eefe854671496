import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ManagedKiosk } from '../../../../domain/api';
import { ListGroup, ListRow, SectionHeader } from '../../../components';
import { ChangePinSheet } from './ChangePinSheet';
import { RenameKioskSheet } from './RenameKioskSheet';

interface KioskActionsProps {
  kiosk: ManagedKiosk;
  onUnpair(): void;
}

export function KioskActions({ kiosk, onUnpair }: KioskActionsProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'rename' | 'pin' | null>(null);
  const sheetProps = { kiosk, onClose: () => setOpenSheet(null) };

  return (
    <>
      <SectionHeader title={t('kioskManager.manage')} />
      <ListGroup>
        <ListRow
          icon="edit"
          title={t('kioskManager.rename.title')}
          hasChevron
          onPress={() => setOpenSheet('rename')}
        />
        <ListRow
          icon="password"
          title={t('kioskManager.pin.change')}
          hasChevron
          onPress={() => setOpenSheet('pin')}
        />
        <ListRow
          icon="link-off"
          iconTone="error"
          title={t('kioskManager.unpair.label')}
          onPress={onUnpair}
        />
      </ListGroup>
      <RenameKioskSheet isVisible={openSheet === 'rename'} {...sheetProps} />
      <ChangePinSheet isVisible={openSheet === 'pin'} {...sheetProps} />
    </>
  );
}
