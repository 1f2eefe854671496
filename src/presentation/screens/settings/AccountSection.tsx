import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListGroup,
  ListRow,
  SectionHeader,
  Sheet,
  TextField,
} from '../../components';
import { useContainer } from '../../hooks/useContainer';
import { useMe } from '../../hooks/useMe';
import { useDisplayNameForm } from '../auth/useDisplayNameForm';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const displayName = me.displayName ?? '';
  const { data: devices } = useQuery(useContainer().account.devicesQuery);
  const [isEditingName, setIsEditingName] = useState(false);
  const closeNameSheet = () => setIsEditingName(false);
  const nameForm = useDisplayNameForm(displayName, closeNameSheet);

  function openNameSheet() {
    nameForm.resetForm();
    setIsEditingName(true);
  }

  return (
    <>
      <SectionHeader title={t('settings.account')} />
      <ListGroup>
        <ListRow
          icon="person"
          title={displayName}
          subtitle={me.email}
          accessibilityHint={t('settings.changeName')}
          hasChevron
          onPress={openNameSheet}
        />
        <ListRow
          icon="devices"
          title={t('settings.devices.title')}
          subtitle={
            devices && t('settings.devices.count', { count: devices.length })
          }
          hasChevron
          onPress={() => navigation.navigate('Devices')}
        />
      </ListGroup>
      <Sheet
        isVisible={isEditingName}
        title={t('settings.changeName')}
        hasUnsavedInput={nameForm.isDirty}
        onClose={closeNameSheet}
      >
        <TextField {...nameForm.fieldProps} />
        <Button label={t('common.save')} {...nameForm.buttonProps} />
      </Sheet>
    </>
  );
}
