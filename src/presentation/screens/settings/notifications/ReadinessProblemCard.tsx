import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReadinessProblem } from '../../../../domain/callReadiness';
import { AppText, Button, Card, IconTile } from '../../../components';
import { SPACING, type IconName } from '../../../constants';
import { useContainer } from '../../../hooks/useContainer';
import { useNotificationPreferences } from './useNotificationPreferences';
import { usePermissions } from './usePermissions';

interface ReadinessProblemCardProps {
  icon: IconName;
  problem: ReadinessProblem;
}

/** Returns the props of the button that corrects `problem`, or null if the user cannot. */
function useRemedy(problem: ReadinessProblem) {
  const { t } = useTranslation();
  const { socket } = useContainer();
  const { query, savePreferences } = useNotificationPreferences();
  const { statuses, changePermission } = usePermissions();

  switch (problem) {
    case 'noRelay':
      return null;
    case 'offline':
      return {
        label: t('common.retry'),
        onPress: () => socket.checkConnection({ shouldResync: true }),
      };
    case 'notRegistered':
      return {
        label: t('common.retry'),
        isLoading: query.isFetching,
        onPress: () => query.refetch(),
      };
    case 'callsOff':
      return {
        label: t('notifications.turnOn'),
        onPress: () => savePreferences({ calls: true }),
      };
    default:
      return {
        label:
          statuses?.[problem] === 'requestable'
            ? t('notifications.allow')
            : t('notifications.openSettings'),
        onPress: () => changePermission(problem),
      };
  }
}

export function ReadinessProblemCard({
  icon,
  problem,
}: ReadinessProblemCardProps) {
  const { t } = useTranslation();
  const remedy = useRemedy(problem);
  const title = t(`notifications.readiness.problems.${problem}.title`);

  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone="warning" />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`notifications.readiness.problems.${problem}.message`)}
        </AppText>
        {remedy && (
          <Button
            {...remedy}
            aria-label={`${remedy.label}, ${title}`}
            variant="tonal"
            size="compact"
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: 14 },
  text: { flex: 1, justifyContent: 'center' },
  button: { alignSelf: 'flex-start', marginTop: SPACING.md },
});
