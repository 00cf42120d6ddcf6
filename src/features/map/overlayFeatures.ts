import type { Position } from 'geojson';
import type { MapLabels, MapLineKind, MapLines, MapOverlay } from '../../services/tileMap';
import type { PlacedLabel } from './labelLayout';
import type { Projection } from './mercator';

export function toLineFeatures(lines: { kind: MapLineKind; positions: Position[] }[]): MapLines {
  return {
    type: 'FeatureCollection',
    features: lines.map(({ kind, positions }) => ({
      type: 'Feature',
      properties: { kind },
      geometry: { type: 'LineString', coordinates: positions },
    })),
  };
}

export function toLabelFeatures(labels: PlacedLabel[], projection: Projection): MapLabels {
  return {
    type: 'FeatureCollection',
    features: labels.map(({ ray: { id, kind, text, detail }, point }) => ({
      type: 'Feature',
      properties: { id, kind, text, detail },
      geometry: { type: 'Point', coordinates: projection.toPosition(point) },
    })),
  };
}

export const EMPTY_OVERLAY: MapOverlay = {
  originLon: 0,
  originLat: 0,
  gridLines: toLineFeatures([]),
  dayLines: toLineFeatures([]),
  dayLabels: { type: 'FeatureCollection', features: [] },
  selectedLine: toLineFeatures([]),
  selectedLabel: { type: 'FeatureCollection', features: [] },
  hiddenLabelIds: [],
  markers: [],
};
