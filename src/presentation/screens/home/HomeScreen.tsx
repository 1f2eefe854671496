import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  OfflineBanner,
  PagedList,
  Screen,
  SectionHeader,
} from '../../components';
import { SPACING } from '../../constants';
import { useContainer } from '../../hooks/useContainer';
import { useCurrentBuilding } from '../../hooks/useCurrentBuilding';
import { useEnabledEntryPoints } from '../../hooks/useEntryPoints';
import { NotificationsDeniedBanner } from '../settings/notifications/NotificationsDeniedBanner';
import { EntryPointSection } from './EntryPointSection';
import { FeaturedEntryPointSkeleton } from './FeaturedEntryPoint';
import { EmptyFeedRow, FeedRow } from './FeedRow';
import { HomeHeader } from './HomeHeader';
import { ManageBuildingCard } from './ManageBuildingCard';
import { NoEntryPoints } from './NoEntryPoints';
import { UnlockConfirmation } from './UnlockConfirmation';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { home } = useContainer();
  const building = useCurrentBuilding();
  const entryPoints = useEnabledEntryPoints();
  const feed = useQuery(home.getFeedQuery(building.id));
  const [idToConfirm, setIdToConfirm] = useState<string | null>(null);
  const entryPointToConfirm = entryPoints.data?.find(
    ({ id }) => id === idToConfirm,
  );

  // The confirmation would otherwise reopen by itself when its entry point is listed again.
  if (idToConfirm && !entryPointToConfirm) {
    setIdToConfirm(null);
  }

  // Until the entry points load, their placeholder stands for the whole screen.
  const { data, isError, fetchStatus } = entryPoints.data ? feed : entryPoints;
  const refetch = () => Promise.all([entryPoints.refetch(), feed.refetch()]);
  const feedItems = (entryPoints.data && feed.data) ?? [];
  const isLoadingEntryPoints = entryPoints.isPending && !entryPoints.isPaused;
  const hasEntryPoints = Boolean(entryPoints.data?.length);
  const hasFeedItems = feedItems.length > 0;

  const listHeader = (
    <>
      <OfflineBanner updatedAtMs={entryPoints.dataUpdatedAt} />
      <View style={styles.cards}>
        <NotificationsDeniedBanner />
        {isLoadingEntryPoints && <FeaturedEntryPointSkeleton />}
        <EntryPointSection
          entryPoints={entryPoints.data ?? []}
          onUnlockPress={setIdToConfirm}
        />
        {building.isManager && <ManageBuildingCard />}
        {!hasEntryPoints && hasFeedItems && <NoEntryPoints />}
      </View>
      {(isLoadingEntryPoints || hasEntryPoints || hasFeedItems) && (
        <SectionHeader
          variant="headline"
          title={t('home.feed.title')}
          action={{
            label: t('home.feed.seeAll'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Alerts' }),
          }}
        />
      )}
    </>
  );

  return (
    <Screen header={<HomeHeader />} isScrollable={false}>
      <PagedList
        query={{ data, isError, fetchStatus, refetch }}
        items={feedItems}
        header={listHeader}
        renderItem={(item, position) => (
          <FeedRow item={item} position={position} />
        )}
        emptyState={hasEntryPoints ? <EmptyFeedRow /> : <NoEntryPoints />}
      />
      <UnlockConfirmation
        entryPoint={entryPointToConfirm}
        onClose={() => setIdToConfirm(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
});
