import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GradientSurface } from '../../components';
import type { ThemeColors } from '../../constants';
import { useThemedStyles } from '../../hooks/useThemedStyles';

export function KioskBackdrop({ children }: PropsWithChildren) {
  const styles = useThemedStyles(createStyles);
  return (
    <GradientSurface gradient="kiosk" style={styles.surface}>
      <SafeAreaView style={styles.content}>{children}</SafeAreaView>
    </GradientSurface>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    surface: { flex: 1, backgroundColor: colors.background },
    content: { flex: 1 },
  });
