import { Text, type TextProps } from 'react-native';
import {
  getMaxFontScale,
  TEXT_VARIANTS,
  type ColorName,
  type TextVariant,
} from '../constants';
import { useTheme } from '../providers/ThemeProvider';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const isBalanced = align === 'center' || textProps.role === 'heading';
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      // These two keep a single word off the last line.
      lineBreakStrategyIOS="standard"
      textBreakStrategy={isBalanced ? 'balanced' : 'highQuality'}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
