import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DirectoryRow } from '../../../domain/kioskDirectory';
import { getInitials } from '../../../domain/words';
import { AppText, Icon, Touchable } from '../../components';
import {
  ICON_SIZE,
  CORNER_RADIUS,
  SPACING,
  MIN_TOUCH_SIZE,
  type ThemeColors,
} from '../../constants';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useKioskLayout } from './useKioskLayout';

export function getRowTitle(
  t: TFunction,
  { kind, entry }: DirectoryRow,
): string {
  return kind === 'name'
    ? entry.directoryName
    : t('kiosk.directory.unit', { label: entry.label });
}

interface DirectoryListItemProps {
  row: DirectoryRow;
  onPress(): void;
}

/** The whole row is the button; its Call pill is only a picture of one. */
export function DirectoryListItem({ row, onPress }: DirectoryListItemProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { isPhoneWidth } = useKioskLayout();
  const title = getRowTitle(t, row);

  return (
    <Touchable
      aria-label={t('kiosk.directory.callName', { name: title })}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.avatar}>
        {row.kind === 'name' ? (
          <AppText variant="subtitle" color="primary" allowFontScaling={false}>
            {getInitials(title)}
          </AppText>
        ) : (
          <Icon name="door-front" size={ICON_SIZE.lg} color="primary" />
        )}
      </View>
      <AppText variant="kioskBodyStrong" style={styles.title}>
        {title}
      </AppText>
      {!isPhoneWidth && (
        <View style={styles.callPill}>
          <Icon name="videocam" color="brandDark" />
          <AppText variant="subtitle" color="brandDark">
            {t('kiosk.directory.call')}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.lg,
      marginBottom: SPACING.md,
      padding: SPACING.lg,
      borderRadius: CORNER_RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    avatar: {
      width: MIN_TOUCH_SIZE.kiosk,
      height: MIN_TOUCH_SIZE.kiosk,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CORNER_RADIUS.full,
      backgroundColor: colors.primarySurface,
    },
    title: { flex: 1, marginLeft: SPACING.xs },
    callPill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: MIN_TOUCH_SIZE.kiosk,
      paddingHorizontal: SPACING.xxl,
      borderRadius: CORNER_RADIUS.card,
      backgroundColor: colors.white,
    },
  });
