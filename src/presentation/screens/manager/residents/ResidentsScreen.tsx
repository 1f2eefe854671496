import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ResidentSummary } from '../../../../domain/api';
import {
  Banner,
  IconButton,
  OfflineBanner,
  PagedList,
} from '../../../components';
import { SPACING } from '../../../constants';
import { EmptyDirectory } from '../EmptyDirectory';
import { FormSheet } from '../FormSheet';
import { ListSearch, NoSearchMatches } from '../ListSearch';
import { ManagerTab } from '../ManagerTab';
import { TabAction } from '../TabAction';
import { useManagerConsole } from '../useManagerConsole';
import { useSearchMatches } from '../useSearchMatches';
import { InvitationForm } from './InvitationForm';
import { ResidentRow } from './ResidentRow';

const getResidentText = ({ unitLabel, name, email }: ResidentSummary) =>
  `${unitLabel} ${name ?? ''} ${email}`;
const isUndelivered = ({ status }: ResidentSummary) => status === 'undelivered';

export function ResidentsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useQuery(useManagerConsole().residentsQuery);
  const residentCount = query.data?.length ?? 0;
  const undeliveredCount = query.data?.filter(isUndelivered).length ?? 0;
  const [searchText, setSearchText] = useState('');
  const [isFilterRequested, setIsFilterRequested] = useState(false);
  const [isInviting, setIsInviting] = useState(false);
  const matches = useSearchMatches(query.data, getResidentText, searchText);
  const isFiltered = isFilterRequested && undeliveredCount > 0;

  const actions = (
    <View style={styles.actions}>
      <IconButton
        icon="upload-file"
        label={t('manager.import.title')}
        variant="surface"
        shape="square"
        onPress={() => navigation.navigate('ResidentImport')}
      />
      <TabAction
        label={t('manager.residents.invite')}
        icon="add"
        onPress={() => setIsInviting(true)}
      />
    </View>
  );
  const banners = (
    <>
      <OfflineBanner updatedAtMs={query.dataUpdatedAt} />
      {undeliveredCount > 0 && (
        <Banner
          tone="error"
          icon="unsubscribe"
          title={t('manager.residents.undeliveredCount', {
            count: undeliveredCount,
          })}
          action={{
            label: isFiltered
              ? t('manager.residents.showAll')
              : t('manager.residents.showUndelivered'),
            onPress: () => setIsFilterRequested(!isFiltered),
          }}
          style={styles.banner}
        />
      )}
    </>
  );

  return (
    <ManagerTab
      title={t('manager.tabs.residents')}
      action={actions}
      toolbar={
        (query.isLoading || residentCount > 0) && (
          <ListSearch
            label={
              query.isLoading
                ? t('common.search')
                : t('manager.residents.search', { count: residentCount })
            }
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
    >
      <PagedList
        query={query}
        items={isFiltered ? matches.filter(isUndelivered) : matches}
        header={banners}
        renderItem={(resident, position) => (
          <ResidentRow
            resident={resident}
            position={position}
            onPress={() =>
              navigation.navigate('ResidentDetail', { residentId: resident.id })
            }
          />
        )}
        emptyState={
          residentCount > 0 ? (
            <NoSearchMatches />
          ) : (
            <EmptyDirectory
              tab="residents"
              icon="people-alt"
              onAdd={() => setIsInviting(true)}
            />
          )
        }
      />
      <FormSheet
        isVisible={isInviting}
        title={t('manager.residents.invitation.title')}
        onClose={() => setIsInviting(false)}
      >
        <InvitationForm onClose={() => setIsInviting(false)} />
      </FormSheet>
    </ManagerTab>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  banner: { marginBottom: SPACING.md },
});
