import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { FIXED_COLORS } from '../constants/colors';

const { logoBackground, logoLight, white } = FIXED_COLORS;

export function Logo({ size = 72 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={18} fill={logoBackground} />
      <Path d="M20 56V32a16 16 0 0 1 32 0v24" fill={logoLight} stroke={white} strokeWidth={4} strokeLinecap="round" />
      <Path d="M20 56V32c0-7 7-11 19-9v38z" fill={white} stroke={white} strokeWidth={2} strokeLinejoin="round" />
      <Circle cx={34} cy={42} r={2.2} fill={logoBackground} />
    </Svg>
  );
}
