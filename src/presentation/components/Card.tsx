import { StyleSheet, View, type ViewProps } from 'react-native';
import { CORNER_RADIUS, SPACING, type ThemeColors } from '../constants';
import { useThemedStyles } from '../hooks/useThemedStyles';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: {
      padding: SPACING.lg,
      borderRadius: CORNER_RADIUS.card,
      backgroundColor: colors.surface,
      boxShadow: `0 1px 2px ${colors.shadow}`,
    },
  });
