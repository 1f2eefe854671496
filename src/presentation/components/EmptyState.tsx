import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SPACING,
  type IconName,
  type ThemeColors,
  type Tone,
} from '../constants';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The Button for the next step. */
  action?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
}: EmptyStateProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.container}>
      <IconTile
        icon={icon}
        tone={tone}
        shape="circle"
        size={96}
        style={[styles.icon, tone === 'primary' && styles.primaryIcon]}
      />
      <AppText role="heading" variant="subtitle" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xxl,
    },
    icon: { marginBottom: SPACING.md },
    primaryIcon: { backgroundColor: colors.primarySurfaceStrong },
    message: { maxWidth: 290 },
    action: { minWidth: 168, marginTop: SPACING.lg, gap: SPACING.sm },
  });
