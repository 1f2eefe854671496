import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import type { IconName } from '../../constants';
import { ServerButton } from './ServerButton';

interface EmptyDirectoryProps {
  tab: 'directory' | 'residents';
  icon: IconName;
  onAdd(): void;
}

/** The empty state of the two tabs that an import fills. */
export function EmptyDirectory({ tab, icon, onAdd }: EmptyDirectoryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={icon}
      title={t(`manager.${tab}.empty.title`)}
      message={t(`manager.${tab}.empty.message`)}
      action={
        <>
          <ServerButton
            label={t('manager.import.action')}
            icon="upload-file"
            onPress={() => navigation.navigate('ResidentImport')}
          />
          <ServerButton
            label={t(`manager.${tab}.empty.action`)}
            variant="link"
            onPress={onAdd}
          />
        </>
      }
    />
  );
}
