import Svg, { G, Path, Rect } from 'react-native-svg';
import { brandColors } from '../../theme';

/** The drawing in assets/logo.svg. */
export function Logo({ size = 88 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={24} fill={brandColors.navy} />
      <G transform="rotate(-10 48 48)">
        <Path
          d="M22 28h52a5 5 0 0 1 5 5v8a7 7 0 0 0 0 14v8a5 5 0 0 1-5 5H22a5 5 0 0 1-5-5v-8a7 7 0 0 0 0-14v-8a5 5 0 0 1 5-5z"
          fill={brandColors.yellow}
        />
        <Path
          d="M37 48l8 8 15-16"
          fill="none"
          stroke={brandColors.navy}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}
