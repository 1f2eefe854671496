import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { formatDigitCode, spellDigitCode } from '../../../domain/digitCode';
import { AppText, Logo } from '../../components';
import { FIXED_COLORS, CORNER_RADIUS, SPACING } from '../../constants';
import { formatDuration } from '../../i18n/dateFormatter';
import { useKioskLayout } from './useKioskLayout';

interface PairingCodeProps {
  /** Null while it is being requested. */
  code: string | null;
  remainingSeconds: number;
}

export function PairingCode({ code, remainingSeconds }: PairingCodeProps) {
  const { t } = useTranslation();
  const { isCompact } = useKioskLayout();

  return (
    <View style={[styles.card, !isCompact && styles.regularCard]}>
      <Logo size={56} />
      <View style={styles.code}>
        {code ? (
          <AppText
            aria-label={t('kiosk.pairing.code', { code: spellDigitCode(code) })}
            variant={isCompact ? 'kioskHeadline' : 'kioskDisplay'}
            color="brandDark"
            allowFontScaling={false}
            style={styles.digits}
          >
            {formatDigitCode(code)}
          </AppText>
        ) : (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={FIXED_COLORS.brand}
          />
        )}
      </View>
      <AppText variant="kioskCaption" color="brandDark" style={styles.expiry}>
        {code
          ? t('kiosk.pairing.expiresIn', {
              time: formatDuration(remainingSeconds),
            })
          : t('kiosk.pairing.requesting')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    padding: SPACING.xl,
    borderRadius: CORNER_RADIUS.sheet,
    backgroundColor: FIXED_COLORS.white,
  },
  regularCard: { gap: SPACING.xl, paddingVertical: SPACING.xxxl },
  code: { minHeight: 88, justifyContent: 'center' },
  digits: { letterSpacing: 4, fontVariant: ['tabular-nums'] },
  expiry: { fontVariant: ['tabular-nums'] },
});
