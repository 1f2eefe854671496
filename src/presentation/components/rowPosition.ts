import { StyleSheet } from 'react-native';
import { CORNER_RADIUS } from '../constants';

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
  only: { borderRadius: CORNER_RADIUS.card },
  first: {
    borderTopLeftRadius: CORNER_RADIUS.card,
    borderTopRightRadius: CORNER_RADIUS.card,
  },
  middle: {},
  last: {
    borderBottomLeftRadius: CORNER_RADIUS.card,
    borderBottomRightRadius: CORNER_RADIUS.card,
  },
});
