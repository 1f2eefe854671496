import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  zAccessCodeCategory,
  type AccessCodeCategory,
} from '../../../domain/api';
import { AppText, Icon, Touchable } from '../../components';
import { RADIUS, SPACING, type ThemeColors } from '../../constants';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { CATEGORY_ICONS } from './codeAppearance';

const MIN_TILE_WIDTH = 64;

interface CategoryPickerProps {
  value: AccessCodeCategory;
  onChange(category: AccessCodeCategory): void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View
      role="radiogroup"
      aria-label={t('codes.form.category')}
      style={styles.tiles}
    >
      {zAccessCodeCategory.options.map(category => {
        const isSelected = category === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(category)}
            style={[
              styles.tile,
              isSelected && styles.selectedTile,
              { flexBasis },
            ]}
          >
            <Icon name={CATEGORY_ICONS[category]} color={color} />
            <AppText variant="captionStrong" color={color}>
              {t(`codes.category.${category}`)}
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
      borderRadius: RADIUS.control,
    },
    selectedTile: {
      borderColor: colors.primary,
      backgroundColor: colors.primarySurface,
    },
  });
