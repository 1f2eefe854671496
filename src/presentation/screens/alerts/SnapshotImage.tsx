import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useContainer } from '../../hooks/useContainer';

interface SnapshotImageProps {
  snapshotUrl: string;
  /** Omit it for a thumbnail beside text that already describes the alert. */
  label?: string;
  style: ImageProps['style'];
  /** Shown until the snapshot has downloaded. */
  renderPlaceholder(query: UseQueryResult): ReactNode;
}

export function SnapshotImage({
  snapshotUrl,
  label,
  style,
  renderPlaceholder,
}: SnapshotImageProps) {
  const { alerts } = useContainer();
  const query = useQuery(alerts.getSnapshotQuery(snapshotUrl));

  if (query.data === undefined) {
    return renderPlaceholder(query);
  }
  return (
    <Image
      source={query.data}
      // The image library's own caches would keep the photo after sign-out.
      cachePolicy="none"
      // Prevents a recycled row from showing the previous visitor while it decodes.
      recyclingKey={snapshotUrl}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ''}
      style={style}
    />
  );
}
