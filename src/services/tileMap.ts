import type { FeatureCollection, LineString, Point, Position } from 'geojson';
import type { ReactElement } from 'react';

/** A north-up Web Mercator view. The world is 512 points wide at `zoom` 0. */
export type MapCamera = { lat: number; lon: number; zoom: number };

export type MapLineKind = 'grid' | 'dimmed' | 'hour' | 'event' | 'selected';
export type MapLabelKind = Exclude<MapLineKind, 'grid'>;

export type MapLines = FeatureCollection<LineString, { kind: MapLineKind }>;
export type MapLabels = FeatureCollection<
  Point,
  { id: string; kind: MapLabelKind; text: string; detail: string }
>;

/** Each collection is one map source, and keeps its identity until its content changes. */
export type MapOverlay = {
  /** The grid passes through this position, and all longitudes are continuous around it. */
  originLon: number;
  originLat: number;
  gridLines: MapLines;
  dayLines: MapLines;
  dayLabels: MapLabels;
  selectedLine: MapLines;
  selectedLabel: MapLabels;
  /** Ids of the day labels that the selected time's label or marker covers. */
  hiddenLabelIds: string[];
  markers: { id: string; position: Position; element: ReactElement }[];
};

export type TileMapFailure = 'refused' | 'error';

export type TileMapProps = {
  /** The map moves to this camera on mount and whenever the object's identity changes. */
  requestedCamera: MapCamera;
  overlay: MapOverlay;
  /** Height of the controls that cover the bottom edge; the logo and attribution sit above it. */
  bottomInset: number;
  onCameraChange: (camera: MapCamera) => void;
  /** `lon` may lie outside [-180, 180]. */
  onLongPress: (coordinates: { lat: number; lon: number }) => void;
  onLoad: () => void;
  onFailure: (failure: TileMapFailure) => void;
};
