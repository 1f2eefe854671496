import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  BackHeader,
  GradientSurface,
  Icon,
  OfflineBanner,
  Screen,
} from '../../components';
import {
  ICON_SIZE,
  type IconName,
  CORNER_RADIUS,
  SPACING,
} from '../../constants';
import { useLastVisibleValue } from '../../hooks/useLastVisibleValue';

/** Leaves the screen once `item` is deleted, and keeps returning it during the transition. */
export function useDetailItem<Item>(item: Item | undefined) {
  const navigation = useNavigation();
  const exists = item !== undefined;
  useEffect(() => {
    if (!exists) {
      navigation.goBack();
    }
  }, [exists, navigation]);
  return useLastVisibleValue(item, exists);
}

interface DetailScreenProps extends PropsWithChildren {
  headerTitle: string;
  icon: IconName;
  title: string;
  subtitle?: string;
}

export function DetailScreen({
  headerTitle,
  icon,
  title,
  subtitle,
  children,
}: DetailScreenProps) {
  const navigation = useNavigation();
  return (
    <Screen
      header={<BackHeader title={headerTitle} onBack={navigation.goBack} />}
    >
      <OfflineBanner />
      <View style={styles.summary}>
        <GradientSurface gradient="featured" style={styles.icon}>
          <Icon name={icon} size={ICON_SIZE.lg} color="white" />
        </GradientSurface>
        <AppText
          role="heading"
          variant="title"
          align="center"
          style={styles.title}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText color="textSecondary" align="center" style={styles.subtitle}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  icon: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.sheet,
  },
  title: { alignSelf: 'stretch', marginTop: SPACING.md },
  subtitle: { alignSelf: 'stretch' },
});
