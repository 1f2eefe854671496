import Svg, { Path, Rect } from 'react-native-svg';
import { FIXED_COLORS } from '../constants';

export function Logo({ size = 64 }: { size?: number }) {
  const { brand, brandAccent, white } = FIXED_COLORS;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={brand} />
      <Path d="M23 38V22a9 9 0 0 1 18 0v16z" fill={brandAccent} />
      <Rect x={18} y={41} width={28} height={4.5} rx={2.2} fill={white} />
      <Rect x={12} y={48.5} width={40} height={4.5} rx={2.2} fill={white} />
    </Svg>
  );
}
