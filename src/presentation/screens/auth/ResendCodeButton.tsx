import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, FieldError, Touchable } from '../../components';
import { MIN_TOUCH_SIZE } from '../../constants';
import { useContainer } from '../../hooks/useContainer';
import { useCountdown } from '../../hooks/useCountdown';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { formatDuration } from '../../i18n/dateFormatter';
import { useToast } from '../../providers/ToastProvider';

const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
  email: string;
  onSent(): void;
}

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const { account } = useContainer();
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSeconds = useCountdown(sentAtMs + RESEND_DELAY_MS);
  const resend = useMutation({
    mutationFn: account.requestSignInCode,
    onSuccess() {
      setSentAtMs(Date.now());
      showToast(t('auth.code.resent'));
      onSent();
    },
  });

  return (
    <>
      <Touchable
        disabled={remainingSeconds > 0 || resend.isPending}
        onPress={() => resend.mutate(email)}
        style={styles.button}
      >
        {remainingSeconds > 0 ? (
          <AppText color="textSecondary">
            {t('auth.code.resendIn', {
              duration: formatDuration(remainingSeconds),
            })}
          </AppText>
        ) : (
          <AppText
            variant="bodyStrong"
            color={resend.isPending ? 'textSecondary' : 'primary'}
          >
            {t('auth.code.resend')}
          </AppText>
        )}
      </Touchable>
      <FieldError message={resend.error && getErrorMessage(resend.error)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE.phone,
    alignSelf: 'flex-start',
    justifyContent: 'center',
  },
});
