import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { EmptyState, OfflineBanner, PagedList } from '../../../components';
import { ManagerTab } from '../ManagerTab';
import { ServerButton } from '../ServerButton';
import { TabAction } from '../TabAction';
import { KioskRow } from './KioskRow';
import { useKioskConsole } from './useKioskConsole';

export function KiosksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useQuery(useKioskConsole().kiosksQuery);
  const openPairing = () => navigation.navigate('PairKiosk');

  return (
    <ManagerTab
      title={t('kioskManager.title')}
      action={
        <TabAction
          label={t('kioskManager.pair')}
          icon="add"
          onPress={openPairing}
        />
      }
    >
      <PagedList
        query={query}
        items={query.data ?? []}
        header={<OfflineBanner updatedAtMs={query.dataUpdatedAt} />}
        renderItem={(kiosk, position) => (
          <KioskRow
            kiosk={kiosk}
            position={position}
            onPress={() =>
              navigation.navigate('KioskDetail', { kioskId: kiosk.id })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="tablet-mac"
            title={t('kioskManager.empty.title')}
            message={t('kioskManager.empty.message')}
            action={
              <ServerButton
                label={t('kioskManager.pairing.title')}
                icon="add"
                onPress={openPairing}
              />
            }
          />
        }
      />
    </ManagerTab>
  );
}
