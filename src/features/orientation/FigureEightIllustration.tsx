import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../config/theme';

const FIGURE_EIGHT =
  'M140 80C170 36 196 26 218 26c60 0 60 108 0 108-22 0-48-10-78-54S84 26 62 26C2 26 2 134 62 134c22 0 48-10 78-54z';

function Phone({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Rect
        x={-19}
        y={-36}
        width={38}
        height={72}
        rx={8}
        fill={colors.skyHorizon}
        stroke={colors.textPrimary}
        strokeWidth={2}
      />
      <Circle r={12} stroke={colors.horizonLine} strokeWidth={1.5} />
      <Path d="M0-9l3.5 9h-7z" fill={colors.north} />
      <Path d="M0 9l3.5-9h-7z" fill={colors.textPrimary} />
      <Path d="M-5 29h10" stroke={colors.textSecondary} strokeWidth={2} strokeLinecap="round" />
    </G>
  );
}

export function FigureEightIllustration() {
  return (
    <Svg width="100%" height={160} viewBox="0 0 280 160" fill="none">
      <Path
        d={FIGURE_EIGHT}
        stroke={colors.accent}
        strokeWidth={3}
        strokeDasharray="1 8"
        strokeLinecap="round"
      />
      <Path
        d="M212 18l14 8-14 8zM68 18l-14 8 14 8zM224 126l-14 8 14 8zM56 126l14 8-14 8z"
        fill={colors.accent}
      />
      <Phone transform="translate(140 80) rotate(24)" />
    </Svg>
  );
}
