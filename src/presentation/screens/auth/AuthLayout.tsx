import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Logo, Screen } from '../../components';
import { ICON_SIZE, SPACING } from '../../constants';

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  /** A secondary action at the foot of the screen. */
  footerAction?: ReactNode;
}

export function AuthLayout({ title, footerAction, children }: AuthLayoutProps) {
  const { t } = useTranslation();
  return (
    <Screen background="surface" contentStyle={styles.content}>
      <Logo size={64} />
      <AppText role="heading" variant="largeTitle" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.body}>{children}</View>
      {footerAction}
      <View style={styles.privacyNote}>
        <Icon name="lock" size={ICON_SIZE.xs} color="textSecondary" />
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.privacyText}
        >
          {t('auth.privacyNote')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.md,
  },
  title: { marginTop: SPACING.xxl, marginBottom: SPACING.lg },
  body: { flexGrow: 1, gap: SPACING.xl, marginBottom: SPACING.xl },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: SPACING.sm,
  },
  privacyText: { flexShrink: 1 },
});
