import { quat, vec3 } from 'gl-matrix';
import { normalizeDegrees, RADIANS_PER_DEGREE } from '../../math/angles';
import type { AxisReading, RotationReading, SensorPlatform } from '../../services/types';

/** The rotation from device axes to east-north-up axes that are aligned with magnetic north. */
export type Attitude = quat;

/** An east-north-up unit vector. */
export type Direction = [number, number, number];

/** The back camera's axes in east-north-up coordinates. */
export type CameraAxes = { right: Direction; up: Direction; forward: Direction };

/** Below this sine of the angle between the field and the vertical, east is undefined. */
const MIN_HORIZONTAL_FIELD_FRACTION = 0.01;

/** Returns null for a non-finite `reading`. */
export function getAttitudeFromRotation(
  { alpha, beta, gamma }: RotationReading,
  platform: SensorPlatform,
): Attitude | null {
  if (!Number.isFinite(alpha + beta + gamma)) return null;
  // Core Motion's reference frame has x to the north, where Android's has y.
  const yawRad = platform === 'ios' ? alpha + Math.PI / 2 : alpha;
  const attitude = quat.create();
  quat.rotateZ(attitude, attitude, yawRad);
  quat.rotateX(attitude, attitude, beta);
  return quat.rotateY(attitude, attitude, gamma);
}

function toUnitVector({ x, y, z }: AxisReading, sign = 1): vec3 {
  return vec3.normalize(vec3.create(), [sign * x, sign * y, sign * z]);
}

/** Derives the attitude without a gyroscope. Returns null where the readings do not define one. */
export function getAttitudeFromVectors(
  acceleration: AxisReading,
  field: AxisReading,
  platform: SensorPlatform,
): Attitude | null {
  // At rest, Android's accelerometer points up and that of iOS points down.
  const up = toUnitVector(acceleration, platform === 'ios' ? -1 : 1);
  const east = vec3.cross(vec3.create(), toUnitVector(field), up);
  if (!(vec3.length(east) > MIN_HORIZONTAL_FIELD_FRACTION)) return null;
  vec3.normalize(east, east);
  const north = vec3.cross(vec3.create(), up, east);
  // These columns form the rotation from east-north-up to device axes, which is the inverse.
  const inverse = quat.fromMat3(quat.create(), Float32Array.of(...east, ...north, ...up));
  return quat.conjugate(inverse, inverse);
}

export function interpolateAttitude(from: Attitude, to: Attitude, fraction: number): Attitude {
  const attitude = quat.slerp(quat.create(), from, to, fraction);
  return quat.normalize(attitude, attitude);
}

/** Returns the camera's axes after adding `azimuthOffsetDeg` to every bearing. */
export function getCameraAxes(attitude: Attitude, azimuthOffsetDeg: number): CameraAxes {
  const rotation = quat.setAxisAngle(
    quat.create(),
    [0, 0, 1],
    -azimuthOffsetDeg * RADIANS_PER_DEGREE,
  );
  quat.multiply(rotation, rotation, attitude);
  const rotateAxis = (axis: Direction) => vec3.transformQuat(axis, axis, rotation) as Direction;
  return {
    right: rotateAxis([1, 0, 0]),
    up: rotateAxis([0, 1, 0]),
    forward: rotateAxis([0, 0, -1]),
  };
}

/** Returns the bearing that the user faces. The right edge defines it, so pitch has no effect. */
export function getMagneticHeadingDeg(attitude: Attitude): number {
  const [east, north] = getCameraAxes(attitude, 0).right;
  return normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE - 90);
}
