import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ResidentStatus, ResidentSummary } from '../../../../domain/api';
import { getInitials } from '../../../../domain/words';
import {
  AppText,
  ICON_TILE_SIZE,
  ListRow,
  type RowPosition,
  Chip,
} from '../../../components';
import { CORNER_RADIUS, type ThemeColors, type Tone } from '../../../constants';
import { useThemedStyles } from '../../../hooks/useThemedStyles';

export const RESIDENT_STATUS_TONES: Record<ResidentStatus, Tone> = {
  active: 'success',
  invited: 'warning',
  undelivered: 'error',
};

interface ResidentRowProps {
  resident: ResidentSummary;
  position: RowPosition;
  onPress(): void;
}

export function ResidentRow({
  resident: { name, email, unitLabel, status },
  ...rowProps
}: ResidentRowProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <ListRow
      title={name ?? email}
      subtitle={t('manager.unit', { label: unitLabel })}
      leading={
        <View aria-hidden style={styles.avatar}>
          <AppText
            variant="bodyStrong"
            color="primary"
            allowFontScaling={false}
          >
            {getInitials(name ?? email.charAt(0))}
          </AppText>
        </View>
      }
      trailing={
        status !== 'active' && (
          <Chip
            label={t(`manager.residents.status.${status}`)}
            tone={RESIDENT_STATUS_TONES[status]}
          />
        )
      }
      hasChevron={status === 'active'}
      {...rowProps}
    />
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    avatar: {
      width: ICON_TILE_SIZE,
      height: ICON_TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CORNER_RADIUS.full,
      backgroundColor: colors.primarySurface,
    },
  });
