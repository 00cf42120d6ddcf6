import { expect, test } from 'vitest';
import { DISC_RADIUS, getShadowLayers, getTerminatorOffset } from './moonShadow';

test.each([
  [0, 0],
  [60, 0.25],
  [90, 0.5],
  [180, 1],
])(
  'at a phase angle of %d° the terminator leaves %d of the disc lit',
  (phaseAngleDeg, expected) => {
    expect((1 + getTerminatorOffset(phaseAngleDeg) / DISC_RADIUS) / 2).toBeCloseTo(expected, 9);
  },
);

test('the layers combine to the requested opacity', () => {
  const layers = getShadowLayers(90, { layerCount: 14, opacity: 0.87 });
  expect(layers.reduce((light, { opacity }) => light * (1 - opacity), 1)).toBeCloseTo(0.13, 9);
});
