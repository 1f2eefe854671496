import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow } from '../../../components';
import { useCallReadiness } from './useCallReadiness';
import { useTestRing } from './useTestRing';

export function CallReadinessCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, icon, tone, problemCount } = useCallReadiness();
  const { requestTest, isPending } = useTestRing();

  function startTest() {
    void requestTest();
    navigation.navigate('CallReadiness');
  }

  return (
    <ListGroup>
      <ListRow
        icon={icon}
        iconTone={tone}
        title={t(`notifications.readiness.${status}.title`)}
        subtitle={t(`notifications.readiness.${status}.summary`, {
          count: problemCount,
        })}
        hasChevron={status !== 'ready'}
        onPress={() => navigation.navigate('CallReadiness')}
        control={
          status === 'ready' && (
            <Button
              label={t('notifications.test.shortAction')}
              variant="tonal"
              size="compact"
              isLoading={isPending}
              onPress={startTest}
            />
          )
        }
      />
    </ListGroup>
  );
}
