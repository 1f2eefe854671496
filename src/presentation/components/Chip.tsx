import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, SPACING, TONE_COLORS, type Tone } from '../constants';
import { useTheme } from '../providers/ThemeProvider';
import { AppText } from './AppText';
import { BUTTON_COLORS } from './Button';

interface ChipProps {
  label: string;
  /** `overlay` is for a chip on a gradient. */
  tone: Tone | 'overlay';
}

export function Chip({ label, tone }: ChipProps) {
  const { colors } = useTheme();
  const { foreground, background } =
    tone === 'overlay' ? BUTTON_COLORS.overlay : TONE_COLORS[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      <AppText variant="chip" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: CORNER_RADIUS.full,
  },
});
