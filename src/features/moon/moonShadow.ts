import { RADIANS_PER_DEGREE } from '../../math/angles';
import { clampNumber } from '../../math/numbers';

/** The disc has this radius around the origin, and its bright limb points up. */
export const DISC_RADIUS = 100;

/** The shadow extends past the limb so that anti-aliasing leaves no bright rim. */
const OUTER_RADIUS = DISC_RADIUS * 1.05;
const TERMINATOR_WIDTH_DEG = 13;

/** `opacity` is that of all layers combined; the remainder shows as earthshine. */
type ShadowStyle = { layerCount: number; opacity: number };

/** Returns the terminator's distance from the centre, positive toward the dark limb. */
export function getTerminatorOffset(phaseAngleDeg: number): number {
  return -DISC_RADIUS * Math.cos(clampNumber(phaseAngleDeg, 0, 180) * RADIANS_PER_DEGREE);
}

function getShadowPathData(phaseAngleDeg: number): string {
  const offset = getTerminatorOffset(phaseAngleDeg);
  const terminator = `A${DISC_RADIUS} ${Math.abs(offset).toFixed(2)} 0 0 ${offset > 0 ? 0 : 1} ${DISC_RADIUS} 0`;
  const outline = `H${OUTER_RADIUS}V${OUTER_RADIUS}H${-OUTER_RADIUS}V0Z`;
  return `M${-DISC_RADIUS} 0${terminator}${outline}`;
}

/** Returns translucent paths that, stacked, darken the night side behind a soft terminator. */
export function getShadowLayers(phaseAngleDeg: number, { layerCount, opacity }: ShadowStyle) {
  return Array.from({ length: layerCount }, (_, index) => {
    // Each layer removes an equal share of the light, so brightness falls linearly across the band.
    const remainingLight = 1 - (opacity * index) / layerCount;
    const offsetDeg = ((index + 0.5) / layerCount - 0.5) * TERMINATOR_WIDTH_DEG;
    return {
      pathData: getShadowPathData(phaseAngleDeg + offsetDeg),
      opacity: opacity / layerCount / remainingLight,
    };
  });
}
