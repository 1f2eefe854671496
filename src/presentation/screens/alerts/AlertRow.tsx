import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getAlertReference } from '../../../domain/alerts';
import type { AlertRead } from '../../../domain/api';
import { ListRow, type RowPosition } from '../../components';
import { useContainer } from '../../hooks/useContainer';
import { AlertThumbnail } from './AlertThumbnail';
import { describeAlert } from './describeAlert';

interface AlertRowProps {
  alert: AlertRead;
  /** The alert's time, formatted for the list that shows it. */
  time: string;
  position?: RowPosition;
}

export function AlertRow({ alert, time, position }: AlertRowProps) {
  const { t } = useTranslation();
  const { alerts } = useContainer();
  const navigation = useNavigation();
  const subtitleParts = [
    alert.entryPointName,
    alert.codeId && t('alerts.usedCode'),
    alert.state !== 'open' && t(`alerts.states.${alert.state}`),
  ];

  function openAlert() {
    alerts.cacheAlert(alert);
    navigation.navigate('AlertDetail', getAlertReference(alert));
  }

  return (
    <ListRow
      leading={<AlertThumbnail alert={alert} />}
      title={describeAlert(alert, t).title}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      value={time}
      position={position}
      onPress={openAlert}
    />
  );
}
