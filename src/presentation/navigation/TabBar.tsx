import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../components';
import {
  ICON_SIZE,
  type IconName,
  MAX_BAR_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  CORNER_RADIUS,
  SPACING,
  type ThemeColors,
} from '../constants';
import { useThemedStyles } from '../hooks/useThemedStyles';

export function createTabOptions(
  label: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title: label,
    headerShown: false,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} color={focused ? 'primary' : 'textSecondary'} />
    ),
  };
}

export function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useThemedStyles(createStyles);

  function selectTab({ key, name }: { key: string; name: string }) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, SPACING.sm) },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            options={descriptors[route.key]?.options ?? {}}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({ options, isSelected, onPress }: TabButtonProps) {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={options.tabBarAccessibilityLabel ?? options.title}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        {options.tabBarIcon?.({
          focused: isSelected,
          color,
          size: ICON_SIZE.md,
        })}
        {options.tabBarBadge !== undefined && (
          <View style={styles.badge}>
            <AppText
              variant="tab"
              color="white"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {options.tabBarBadge}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {options.title}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
    indicator: {
      width: 56,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CORNER_RADIUS.full,
    },
    selectedIndicator: { backgroundColor: colors.primarySurface },
    badge: {
      position: 'absolute',
      top: -3,
      left: 29,
      minWidth: 20,
      alignItems: 'center',
      paddingHorizontal: SPACING.xs,
      paddingVertical: 1,
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: CORNER_RADIUS.full,
      backgroundColor: colors.danger,
    },
  });
