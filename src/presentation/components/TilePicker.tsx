import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  type IconName,
  CORNER_RADIUS,
  SPACING,
  type ThemeColors,
} from '../constants';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MIN_TILE_WIDTH = 64;

interface TilePickerProps<Value> {
  /** Accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; icon: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

/** A row of single-choice tiles, which wraps at large text sizes. */
export function TilePicker<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TilePickerProps<Value>) {
  const styles = useThemedStyles(createStyles);
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tile,
              isSelected && styles.selectedTile,
              { flexBasis },
            ]}
          >
            <Icon name={option.icon} color={color} />
            <AppText variant="captionStrong" color={color} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      gap: SPACING.xs,
      paddingVertical: SPACING.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: CORNER_RADIUS.control,
    },
    selectedTile: {
      borderColor: colors.primary,
      backgroundColor: colors.primarySurface,
    },
  });
