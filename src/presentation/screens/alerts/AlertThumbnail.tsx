import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AlertRead } from '../../../domain/api';
import { ICON_TILE_SIZE, IconTile } from '../../components';
import { CORNER_RADIUS } from '../../constants';
import { describeAlert } from './describeAlert';
import { SnapshotImage } from './SnapshotImage';

/** An arrival shows its visitor. An anomaly keeps its icon, so that it stands out in a list. */
export function AlertThumbnail({ alert }: { alert: AlertRead }) {
  const { t } = useTranslation();
  const { icon, tone } = describeAlert(alert, t);
  const iconTile = <IconTile icon={icon} tone={tone} />;

  return alert.type === 'arrival' && alert.snapshotUrl ? (
    <SnapshotImage
      snapshotUrl={alert.snapshotUrl}
      style={styles.thumbnail}
      renderPlaceholder={() => iconTile}
    />
  ) : (
    iconTile
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: CORNER_RADIUS.control,
  },
});
