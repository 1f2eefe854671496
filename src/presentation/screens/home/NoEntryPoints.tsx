import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components';
import { useCurrentBuilding } from '../../hooks/useCurrentBuilding';

export function NoEntryPoints() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useCurrentBuilding();

  return (
    <EmptyState
      icon="door-front"
      title={t('home.empty.title')}
      message={t(isManager ? 'home.empty.manager' : 'home.empty.resident')}
      action={
        isManager && (
          <Button
            label={t('home.empty.add')}
            icon="add"
            onPress={() => navigation.navigate('Manager')}
          />
        )
      }
    />
  );
}
