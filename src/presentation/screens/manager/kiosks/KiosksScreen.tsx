import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  LargeHeader,
  OfflineBanner,
  PagedList,
  Screen,
} from '../../../components';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { KioskRow } from './KioskRow';
import { useKiosks } from './useKiosks';

export function KiosksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const query = useKiosks();
  const pairButtonProps = {
    icon: 'add',
    isDisabled: isOffline,
    onPress: () => navigation.navigate('PairKiosk'),
  } as const;

  return (
    <Screen
      hasTopInset={false}
      isScrollable={false}
      header={
        <LargeHeader
          title={t('kioskManager.title')}
          action={
            <Button
              label={t('kioskManager.pair')}
              size="compact"
              {...pairButtonProps}
            />
          }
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
              <Button
                label={t('kioskManager.pairing.title')}
                {...pairButtonProps}
              />
            }
          />
        }
      />
    </Screen>
  );
}
