import { useTranslation } from 'react-i18next';
import type { FeedAlert, FeedUnlock } from '../../../domain/api';
import { ListRow, type RowPosition } from '../../components';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { AlertRow } from '../alerts/AlertRow';

interface FeedRowProps<Item> {
  item: Item;
  position: RowPosition;
}

export function FeedRow({
  item,
  position,
}: FeedRowProps<FeedAlert | FeedUnlock>) {
  return item.kind === 'alert' ? (
    <AlertRow alert={item} position={position} />
  ) : (
    <UnlockRow item={item} position={position} />
  );
}

function UnlockRow({ item, position }: FeedRowProps<FeedUnlock>) {
  const { t } = useTranslation();
  const { formatTimeOrDay } = useDateFormatter();
  const rowProps = { position, value: formatTimeOrDay(item.at) };
  const names = {
    name: item.entryPointName,
    actor: item.actorName ?? t('home.feed.unnamedActor'),
  };

  if (item.result !== 'success') {
    return (
      <ListRow
        {...rowProps}
        icon="lock"
        iconTone="neutral"
        title={t('home.feed.notOpened', names)}
        subtitle={t(
          item.result === 'denied'
            ? 'home.unlock.failure.denied'
            : 'home.unlock.failure.noResponse',
        )}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      icon="lock-open"
      title={t(
        item.isOwn ? 'home.feed.ownUnlock' : 'home.feed.otherUnlock',
        names,
      )}
      subtitle={t(
        item.method === 'call' ? 'home.feed.duringCall' : 'home.feed.fromApp',
      )}
    />
  );
}

export function EmptyFeedRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      position="only"
      icon="history"
      iconTone="neutral"
      title={t('home.feed.emptyTitle')}
      subtitle={t('home.feed.emptyMessage')}
    />
  );
}
