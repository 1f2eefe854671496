import { StyleSheet, View } from 'react-native';
import { AppText, IconTile } from '../../../components';
import { SPACING, type IconName, type Tone } from '../../../constants';

interface ScreenIntroductionProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function ScreenIntroduction({
  icon,
  tone,
  title,
  message,
}: ScreenIntroductionProps) {
  return (
    <View style={styles.container}>
      <IconTile
        icon={icon}
        tone={tone}
        shape="circle"
        size={72}
        style={styles.icon}
      />
      <AppText role="heading" variant="subtitle" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  icon: { marginBottom: SPACING.sm },
});
