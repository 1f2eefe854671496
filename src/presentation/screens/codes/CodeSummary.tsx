import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinEntryPointNames } from '../../../domain/accessCodes';
import type { AccessCodeDetail } from '../../../domain/api';
import { AppText, IconTile, ListGroup, ListRow, Chip } from '../../components';
import { SPACING } from '../../constants';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { CATEGORY_ICONS, STATUS_TONES } from './codeAppearance';
import { describeTiming } from './codeText';
import type { BuildingTime } from './useBuildingTime';

interface CodeSummaryProps {
  accessCode: AccessCodeDetail;
  time: BuildingTime;
}

export function CodeSummary({ accessCode, time }: CodeSummaryProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  const { status } = accessCode;

  return (
    <ListGroup>
      <View style={styles.header}>
        <IconTile
          icon={CATEGORY_ICONS[accessCode.category]}
          tone={status === 'active' ? 'primary' : 'neutral'}
          shape="circle"
          size={72}
        />
        <AppText role="heading" variant="title" align="center">
          {accessCode.label}
        </AppText>
        <View style={styles.status}>
          <Chip
            label={t(`codes.status.${status}`)}
            tone={STATUS_TONES[status]}
          />
          <AppText color="textSecondary" align="center">
            {describeTiming(t, accessCode, time)}
          </AppText>
        </View>
      </View>
      <ListRow
        icon="door-front"
        title={t('codes.form.entryPoints')}
        subtitle={
          joinEntryPointNames(accessCode) ||
          t('codes.detail.entryPointsRemoved')
        }
      />
      <ListRow
        icon="event-available"
        title={t('codes.bounds.start')}
        subtitle={formatDayAndTime(accessCode.validFrom, time.now)}
      />
      <ListRow
        icon="event-busy"
        title={t('codes.bounds.end')}
        subtitle={formatDayAndTime(accessCode.validUntil, time.now)}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
