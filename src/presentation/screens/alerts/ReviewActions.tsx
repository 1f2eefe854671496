import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { AlertReference } from '../../../domain/alerts';
import type { AlertReview } from '../../../domain/api';
import { Button, FieldError } from '../../components';
import { SPACING } from '../../constants';
import { useContainer } from '../../hooks/useContainer';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOffline } from '../../hooks/useIsOffline';

export function ReviewActions({ reference }: { reference: AlertReference }) {
  const { t } = useTranslation();
  const { alerts, platform } = useContainer();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const review = useMutation({
    mutationFn: (state: AlertReview['state']) =>
      alerts.service.reviewAlert(reference, state),
    onSuccess(alert) {
      alerts.cacheAlert(alert);
      platform.haptics.playPattern('success');
      AccessibilityInfo.announceForAccessibility(t('alerts.review.saved'));
    },
  });
  const pendingState = review.isPending ? review.variables : null;

  return (
    <>
      {review.error && <FieldError message={getErrorMessage(review.error)} />}
      <View style={styles.buttons}>
        <Button
          variant="surface"
          label={t('alerts.review.dismiss')}
          isLoading={pendingState === 'dismissed'}
          isDisabled={isOffline || pendingState === 'acknowledged'}
          onPress={() => review.mutate('dismissed')}
          style={styles.button}
        />
        <Button
          icon="check"
          label={t('alerts.review.acknowledge')}
          isLoading={pendingState === 'acknowledged'}
          isDisabled={isOffline || pendingState === 'dismissed'}
          onPress={() => review.mutate('acknowledged')}
          style={styles.button}
        />
      </View>
    </>
  );
}

// The buttons stack when large text leaves no room for both.
const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1 },
});
