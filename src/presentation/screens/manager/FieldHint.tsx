import { StyleSheet } from 'react-native';
import { AppText } from '../../components';
import { SPACING } from '../../constants';

/** An explanation directly below a control in a sheet. */
export function FieldHint({ text }: { text: string }) {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.hint}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.xs },
});
