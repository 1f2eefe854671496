import { useMemo } from 'react';
import type { ThemeColors } from '../constants';
import { useTheme } from '../providers/ThemeProvider';

/** `createStyles` must be declared at module level, or the styles are rebuilt on every render. */
export function useThemedStyles<Styles>(
  createStyles: (colors: ThemeColors) => Styles,
): Styles {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
