import { StyleSheet } from 'react-native';
import { getInitials } from '../../../domain/words';
import { AppText, GradientSurface, Icon } from '../../components';
import { CORNER_RADIUS, SPACING } from '../../constants';
import { useKioskLayout } from '../kiosk/useKioskLayout';
import { PulseRings } from './PulseRings';

interface KioskCallAvatarProps {
  isCalling: boolean;
  name: string | null;
}

export function KioskCallAvatar({ isCalling, name }: KioskCallAvatarProps) {
  const { isCompact } = useKioskLayout();
  const size = isCompact ? 104 : 176;
  const circle = (
    <GradientSurface
      aria-hidden
      gradient="featured"
      style={[
        styles.circle,
        !isCalling && styles.spacing,
        { width: size, height: size },
      ]}
    >
      {name ? (
        <AppText
          variant={isCompact ? 'kioskTitle' : 'kioskDisplay'}
          color="white"
          allowFontScaling={false}
        >
          {getInitials(name)}
        </AppText>
      ) : (
        <Icon
          name={isCalling ? 'phone-in-talk' : 'person'}
          size={size / 2}
          color="white"
        />
      )}
    </GradientSurface>
  );

  return isCalling ? <PulseRings>{circle}</PulseRings> : circle;
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.full,
  },
  spacing: { marginBottom: SPACING.lg },
});
