import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../../domain/apiError';
import { DIGIT_CODE_LENGTH } from '../../../domain/digitCode';
import {
  AppText,
  Button,
  DigitCodeField,
  FieldError,
  Touchable,
} from '../../components';
import { SPACING } from '../../constants';
import { useBackButton } from '../../hooks/useBackButton';
import { useContainer } from '../../hooks/useContainer';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { AuthLayout } from './AuthLayout';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation();
  const { account } = useContainer();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState('');
  const signIn = useMutation({
    mutationFn: (enteredCode: string) => account.signIn(email, enteredCode),
  });
  const canRetry = hasErrorCode(signIn.error, 'network', 'timeout');
  useBackButton(onChangeEmail);

  function changeCode(nextCode: string) {
    // Sending the same digits again would spend another of the code's attempts.
    if (signIn.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === DIGIT_CODE_LENGTH) {
      signIn.mutate(nextCode);
    } else {
      signIn.reset();
    }
  }

  return (
    <AuthLayout title={t('auth.code.title')}>
      <View>
        <AppText variant="bodyLarge" color="textSecondary">
          {t('auth.code.message')}
        </AppText>
        <View style={styles.recipient}>
          <AppText variant="headline" style={styles.email}>
            {email}
          </AppText>
          <Touchable
            aria-label={t('auth.code.changeLabel')}
            hitSlop={SPACING.md}
            onPress={onChangeEmail}
          >
            <AppText variant="headline" color="primary">
              {t('auth.code.change')}
            </AppText>
          </Touchable>
        </View>
      </View>
      <View style={styles.field}>
        <DigitCodeField
          label={t('auth.code.label')}
          value={code}
          onChangeText={changeCode}
          hasError={signIn.isError && !canRetry}
          autoFocus
        />
        <FieldError message={signIn.error && getErrorMessage(signIn.error)} />
        <ResendCodeButton email={email} onSent={() => changeCode('')} />
      </View>
      <Button
        label={t(canRetry ? 'common.retry' : 'auth.code.submit')}
        isDisabled={code.length < DIGIT_CODE_LENGTH}
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate(code)}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  recipient: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  email: { maxWidth: '100%' },
  field: { gap: SPACING.sm, marginTop: SPACING.xs, marginBottom: -SPACING.sm },
});
