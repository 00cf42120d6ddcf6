import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import smallTexture from '../../../assets/moon-near-side-small.png';
import largeTexture from '../../../assets/moon-near-side.png';
import { colors } from '../../config/theme';
import type { MoonAppearance } from '../astronomy';
import { DISC_RADIUS, getShadowLayers } from './moonShadow';

const MAX_SMALL_SIZE = 48;
// A small disc needs more earthshine for a new moon to stay visible.
const SMALL_SHADOW = { layerCount: 3, opacity: 0.8 };
const LARGE_SHADOW = { layerCount: 14, opacity: 0.87 };
const VIEW_BOX = `${-DISC_RADIUS} ${-DISC_RADIUS} ${2 * DISC_RADIUS} ${2 * DISC_RADIUS}`;

type Props = { size: number; appearance: MoonAppearance };

export function MoonDisc({ size, appearance }: Props) {
  const isSmall = size <= MAX_SMALL_SIZE;
  const square = { width: size, height: size };
  const layers = getShadowLayers(appearance.phaseAngleDeg, isSmall ? SMALL_SHADOW : LARGE_SHADOW);
  return (
    <View aria-hidden style={[styles.disc, square, { borderRadius: size / 2 }]}>
      <Image
        source={isSmall ? smallTexture : largeTexture}
        fadeDuration={0}
        style={[
          styles.texture,
          square,
          { transform: [{ rotate: `${appearance.northPoleAngleDeg}deg` }] },
        ]}
      />
      <View
        style={[
          StyleSheet.absoluteFill,
          { transform: [{ rotate: `${appearance.brightLimbAngleDeg}deg` }] },
        ]}
      >
        <Svg {...square} viewBox={VIEW_BOX}>
          {layers.map(({ pathData, opacity }, index) => (
            <Path key={index} d={pathData} fill={colors.moonShadow} fillOpacity={opacity} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { overflow: 'hidden' },
  texture: { position: 'absolute' },
});
