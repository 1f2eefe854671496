import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  searchDirectory,
  type DirectoryIndex,
  type DirectoryRow,
} from '../../../domain/kioskDirectory';
import { Button } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { DirectoryListItem } from './DirectoryListItem';
import { KioskMessage } from './KioskMessage';
import type { NavigateKiosk } from './kioskRoute';
import { useKioskLayout } from './useKioskLayout';

interface DirectoryResultsProps {
  index: DirectoryIndex;
  query: string;
  onNavigate: NavigateKiosk;
}

export function DirectoryResults({
  index,
  query,
  onNavigate,
}: DirectoryResultsProps) {
  const { t } = useTranslation();
  const { inset } = useKioskLayout();
  const listRef = useRef<FlashListRef<DirectoryRow>>(null);
  const rows = useMemo(() => searchDirectory(index, query), [index, query]);
  useAnnouncement(
    query && rows.length > 0
      ? t('kiosk.directory.resultCount', { count: rows.length })
      : null,
  );

  // A list that was scrolled would otherwise hide the best matches above its top edge.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (rows.length === 0) {
    const reason = query ? 'noMatch' : 'empty';
    return (
      <KioskMessage
        icon={query ? 'search-off' : 'apartment'}
        title={t(`kiosk.directory.${reason}.title`, { query })}
        message={t(`kiosk.directory.${reason}.message`)}
      >
        <Button
          label={t('kiosk.enterCode')}
          icon="dialpad"
          variant="overlay"
          size="large"
          onPress={() => onNavigate({ name: 'keypad' })}
        />
      </KioskMessage>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={row => row.id}
      renderItem={({ item: row }) => (
        <DirectoryListItem
          row={row}
          onPress={() => onNavigate({ name: 'call', row })}
        />
      )}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      indicatorStyle="white"
      contentContainerStyle={{ paddingHorizontal: inset, paddingBottom: inset }}
    />
  );
}
