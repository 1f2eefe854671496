import { StyleSheet, View, type ViewProps } from 'react-native';
import { Card } from './Card';

/** A card of ListRow children, for lists short enough to need no recycling. */
export function ListGroup({ style, children, ...viewProps }: ViewProps) {
  return (
    <Card style={[styles.card, style]} {...viewProps}>
      <View style={styles.rows}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  // Clips the separator above the first row.
  rows: { marginTop: -1 },
});
