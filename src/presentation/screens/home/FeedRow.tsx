import { useTranslation } from 'react-i18next';
import type { FeedAlert, FeedUnlock } from '../../../domain/api';
import { ListRow, type RowPosition } from '../../components';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { AlertRow } from '../alerts/AlertRow';

interface FeedRowProps {
  item: FeedAlert | FeedUnlock;
  position: RowPosition;
}

export function FeedRow({ item, position }: FeedRowProps) {
  const { t } = useTranslation();
  const time = useDateFormatter().formatTimeOrDay(item.at);

  if (item.kind === 'alert') {
    return <AlertRow alert={item} time={time} position={position} />;
  }
  const name = item.entryPointName;
  const actor = item.actorName ?? t('home.feed.unnamedActor');
  return item.result === 'success' ? (
    <ListRow
      icon="lock-open"
      title={t(item.isOwn ? 'home.feed.ownUnlock' : 'home.feed.otherUnlock', {
        actor,
        name,
      })}
      subtitle={t(
        item.method === 'call' ? 'home.feed.duringCall' : 'home.feed.fromApp',
      )}
      value={time}
      position={position}
    />
  ) : (
    <ListRow
      icon="lock"
      iconTone="neutral"
      title={t(`home.feed.${item.result}`)}
      subtitle={name}
      value={time}
      position={position}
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
