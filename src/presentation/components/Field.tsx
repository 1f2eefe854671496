import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICON_SIZE, SPACING } from '../constants';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** An inline error, announced when it appears. Renders nothing without a `message`. */
export function FieldError({ message }: { message?: string | null }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.error}>
      <View style={styles.errorIcon}>
        <Icon name="error" size={ICON_SIZE.xs} color="error" />
      </View>
      <AppText variant="caption" color="error" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

interface FieldProps extends PropsWithChildren {
  label: string;
  error?: string | null;
}

/** Puts a label above a form control and its error below. */
export function Field({ label, error, children }: FieldProps) {
  return (
    <View style={styles.field}>
      <AppText variant="overline" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  label: { paddingHorizontal: SPACING.xs },
  error: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xs },
  errorIcon: { paddingTop: 1 },
  errorText: { flexShrink: 1 },
});
