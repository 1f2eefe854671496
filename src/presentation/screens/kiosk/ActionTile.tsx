import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import {
  FIXED_COLORS,
  ICON_SIZE,
  SPACING,
  type IconName,
} from '../../constants';
import { panelStyles } from './panelStyles';
import { useKioskLayout } from './useKioskLayout';

interface ActionTileProps {
  icon: IconName;
  title: string;
  hint: string;
  isPrimary?: boolean;
  onPress(): void;
}

export function ActionTile({
  icon,
  title,
  hint,
  isPrimary = false,
  onPress,
}: ActionTileProps) {
  const { isCompact, isLandscape } = useKioskLayout();
  const color = isPrimary ? 'brandDark' : 'text';

  return (
    <Touchable
      aria-label={title}
      accessibilityHint={hint}
      onPress={onPress}
      style={[
        panelStyles.panel,
        styles.tile,
        !isCompact && styles.regularTile,
        isLandscape && styles.landscapeTile,
        isPrimary && styles.primaryTile,
      ]}
    >
      <Icon name={icon} size={isCompact ? ICON_SIZE.xl : 56} color={color} />
      <View style={styles.text}>
        <AppText
          variant={isCompact ? 'largeTitle' : 'kioskTitle'}
          color={color}
        >
          {title}
        </AppText>
        <AppText variant="kioskCaption" color={color}>
          {hint}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.lg,
  },
  regularTile: { minHeight: 232, padding: SPACING.xxl },
  landscapeTile: { flex: 1 },
  primaryTile: { backgroundColor: FIXED_COLORS.white },
  text: { alignSelf: 'stretch', gap: SPACING.xs },
});
