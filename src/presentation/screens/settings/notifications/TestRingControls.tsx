import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useTestRing } from './useTestRing';

const BANNER_APPEARANCES = {
  waiting: { tone: 'neutral', icon: 'ring-volume' },
  delivered: { tone: 'success', icon: 'check-circle' },
  timedOut: { tone: 'error', icon: 'error' },
  refused: { tone: 'error', icon: 'error' },
} as const;

function useBannerProps() {
  const { t } = useTranslation();
  const { testRing } = useTestRing();
  const getErrorMessage = useErrorMessage();
  const { status } = testRing;

  if (status === 'idle' || status === 'requesting' || status === 'ringing') {
    return null;
  }
  return {
    ...BANNER_APPEARANCES[status],
    title: t(`notifications.test.${status}.title`),
    message:
      status === 'refused'
        ? getErrorMessage(testRing.error)
        : t(`notifications.test.${status}.message`),
  };
}

export function TestRingControls() {
  const { t } = useTranslation();
  const { requestTest, clearResult, isPending } = useTestRing();
  const isOffline = useIsOffline();
  const bannerProps = useBannerProps();
  useAnnouncement(bannerProps?.title);
  useEffect(() => clearResult, [clearResult]);

  return (
    <>
      {bannerProps && <Banner {...bannerProps} />}
      <Button
        label={t('notifications.test.action')}
        icon="ring-volume"
        isLoading={isPending}
        isDisabled={isOffline}
        onPress={requestTest}
      />
    </>
  );
}
