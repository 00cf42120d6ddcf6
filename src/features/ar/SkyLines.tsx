import Animated, { useAnimatedProps, useDerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { colors } from '../../config/theme';
import type { Direction } from '../orientation/attitude';
import type { SkyView } from './SkyAnchor';
import { projectPolylines } from './arProjection';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const CASING_WIDTH = 2;
/** Valid path data that draws nothing. */
const EMPTY_PATH = 'M0 0';

type Props = SkyView & { polylines: Direction[][]; color: string; width: number; testID: string };

/** SVG paths for `polylines`, over a dark casing that keeps them legible against a bright sky. */
export function SkyLines({ axes, viewport, polylines, color, width, testID }: Props) {
  const pathData = useDerivedValue(() => {
    const currentAxes = axes.get();
    return (currentAxes && projectPolylines(polylines, currentAxes, viewport)) || EMPTY_PATH;
  });
  const casingProps = useAnimatedProps(() => ({ d: pathData.get() }));
  const lineProps = useAnimatedProps(() => ({ d: pathData.get() }));
  return (
    <>
      <AnimatedPath
        animatedProps={casingProps}
        stroke={colors.lineCasing}
        strokeWidth={width + CASING_WIDTH}
      />
      <AnimatedPath testID={testID} animatedProps={lineProps} stroke={color} strokeWidth={width} />
    </>
  );
}
