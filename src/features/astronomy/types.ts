export type Observer = { lat: number; lon: number; elevationM: number | null };

/** `endMs` is exclusive. */
export type TimeRange = { startMs: number; endMs: number };

export type Vector = { x: number; y: number; z: number };

/** A direction in the observer's sky at an instant. */
export type SkyPoint = {
  timeMs: number;
  /** Clockwise from true north, in [0, 360). */
  azimuthDeg: number;
  /** Topocentric; includes refraction where the geometric altitude is above -1°. */
  altitudeDeg: number;
};

export type MoonPosition = SkyPoint & {
  /** Topocentric, without refraction. */
  geometricAltitudeDeg: number;
  /** True from a rise up to the next set. The sign of `altitudeDeg` does not decide this. */
  isUp: boolean;
  /** Geocentric. */
  distanceKm: number;
  /** Illuminated fraction of the disc, from 0 to 1. */
  illumination: number;
  /** 0 at new moon and 180 at full moon. */
  phaseAngleDeg: number;
  /** Days since the previous true new moon. */
  ageDays: number;
};

export type MoonEvent = SkyPoint & { type: 'rise' | 'transit' | 'set' };

export type MainPhase = 'new' | 'firstQuarter' | 'full' | 'lastQuarter';

export type Phase =
  MainPhase | 'waxingCrescent' | 'waxingGibbous' | 'waningGibbous' | 'waningCrescent';

export type PhaseEvent = { type: MainPhase; timeMs: number };
