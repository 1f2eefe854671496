import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { isScheduled, joinEntryPointNames } from '../../../domain/accessCodes';
import type { CreatedAccessCode } from '../../../domain/api';
import { formatDigitCode, spellDigitCode } from '../../../domain/digitCode';
import { countCalendarDaysBetween } from '../../../domain/wallClock';
import { AppText, GradientSurface, Icon, Chip } from '../../components';
import {
  CONTENT_INSET,
  FIXED_COLORS,
  MAX_INLINE_FONT_SCALE,
  CORNER_RADIUS,
  SPACING,
} from '../../constants';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { CATEGORY_ICONS } from './codeAppearance';
import { useBuildingTime } from './useBuildingTime';

interface CodeCardProps {
  createdCode: CreatedAccessCode;
  buildingName: string;
}

export function CodeCard({ createdCode, buildingName }: CodeCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatDay, formatDayAndTime, formatShortTime } =
    useDateFormatter();
  const { now, nowMs } = useBuildingTime();
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  const validityAlignment = isInline ? 'right' : 'left';
  const { code, accessCode } = createdCode;
  const { validFrom, validUntil } = accessCode;

  const start = isScheduled(accessCode, nowMs)
    ? formatDayAndTime(validFrom, now)
    : formatDay(validFrom, now);
  const isSingleDay = countCalendarDaysBetween(validFrom, validUntil) === 0;
  const end = t(
    isSingleDay ? 'codes.created.untilTime' : 'codes.created.untilDate',
    { date: formatDate(validUntil, now), time: formatShortTime(validUntil) },
  );

  return (
    <GradientSurface gradient="featured" style={styles.card}>
      <View style={styles.header}>
        <Icon name={CATEGORY_ICONS[accessCode.category]} color="white" />
        <AppText variant="headline" color="white" style={styles.label}>
          {accessCode.label}
        </AppText>
        <Chip
          label={t('codes.useCount', { count: accessCode.maxUses })}
          tone="overlay"
        />
      </View>
      <AppText
        variant="accessCode"
        color="white"
        align="center"
        aria-label={spellDigitCode(code)}
        allowFontScaling={false}
        style={styles.digits}
      >
        {formatDigitCode(code)}
      </AppText>
      {/* Drawn in SVG because iOS cannot dash a single border edge. */}
      <Svg aria-hidden width="100%" height={1}>
        <Line
          x2="100%"
          stroke={FIXED_COLORS.overlayStrong}
          strokeWidth={2}
          strokeDasharray="3 3"
        />
      </Svg>
      <View style={[styles.footer, isInline && styles.inlineFooter]}>
        <View accessible style={isInline && styles.location}>
          <AppText color="white">{joinEntryPointNames(accessCode)}</AppText>
          <AppText color="white">{buildingName}</AppText>
        </View>
        <View accessible style={isInline && styles.validity}>
          <AppText color="white" align={validityAlignment}>
            {start}
          </AppText>
          <AppText color="white" align={validityAlignment}>
            {end}
          </AppText>
        </View>
      </View>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  card: { padding: CONTENT_INSET, borderRadius: CORNER_RADIUS.sheet },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
  digits: { marginVertical: SPACING.xl },
  footer: { gap: SPACING.md, marginTop: SPACING.md },
  inlineFooter: { flexDirection: 'row' },
  location: { flex: 1 },
  validity: { maxWidth: '62%' },
});
