import { StyleSheet } from 'react-native';
import { RADIUS } from '../constants';

/** Position of a row in its group, which decides its corners and separator. */
export type RowPosition = 'only' | 'first' | 'middle' | 'last';

export function toRowPosition(isFirst: boolean, isLast: boolean): RowPosition {
  if (isFirst) {
    return isLast ? 'only' : 'first';
  }
  return isLast ? 'last' : 'middle';
}

export function getRowPosition(index: number, rowCount: number): RowPosition {
  return toRowPosition(index === 0, index === rowCount - 1);
}

export const ROW_CORNER_STYLES = StyleSheet.create({
  only: { borderRadius: RADIUS.card },
  first: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  middle: {},
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
