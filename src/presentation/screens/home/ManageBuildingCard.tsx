import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';

export function ManageBuildingCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListRow
      position="only"
      icon="admin-panel-settings"
      title={t('home.manage.title')}
      subtitle={t('home.manage.subtitle')}
      hasChevron
      onPress={() => navigation.navigate('Manager')}
    />
  );
}
