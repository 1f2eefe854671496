import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, SearchField } from '../../components';
import { SPACING } from '../../constants';

export function ListSearch(props: ComponentProps<typeof SearchField>) {
  return (
    <View style={styles.search}>
      <SearchField {...props} />
    </View>
  );
}

export function NoSearchMatches() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-off"
      tone="neutral"
      title={t('manager.noMatches.title')}
      message={t('manager.noMatches.message')}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
