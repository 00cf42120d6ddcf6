import { model as createModel } from 'geomagnetism';
import { clampNumber } from '../../math/numbers';

// The bundled World Magnetic Models cover only this span, and extrapolate badly beyond it.
const MODEL_START_MS = Date.UTC(2014, 11, 16);
const MODEL_END_MS = Date.UTC(2029, 10, 13);

/** `declinationDeg` is positive east: true bearing = magnetic bearing + `declinationDeg`. */
export function getMagneticField({ lat, lon }: { lat: number; lon: number }, timeMs: number) {
  const model = createModel(new Date(clampNumber(timeMs, MODEL_START_MS, MODEL_END_MS)));
  const { decl, f } = model.point([lat, lon]);
  return { declinationDeg: decl, strengthMicrotesla: f / 1000 };
}
