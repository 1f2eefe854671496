import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../constants';

export function PillGroup(props: ViewProps) {
  return <View style={styles.group} {...props} />;
}

const styles = StyleSheet.create({
  // The margin cancels the part of each touch target that extends beyond its pill.
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});
