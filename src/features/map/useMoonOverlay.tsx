import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../config/theme';
import type { Rect, Size } from '../../math/plane';
import type { MapCamera, MapOverlay } from '../../services/tileMap';
import { MoonMarker } from '../moon/MoonMarker';
import type { MoonSnapshot } from '../moon/moonDay';
import type { DisplayFormat } from '../settings/displayFormat';
import { findCoveredLabels, layOutDayLabels, layOutSelection, MAP_MOON_SIZE } from './labelLayout';
import { createProjection } from './mercator';
import { EMPTY_OVERLAY, toLabelFeatures, toLineFeatures } from './overlayFeatures';
import { getMapOrigin } from './polarFrame';
import { getDayRays, getSelectedRay } from './rays';

/** Height of the strip at the bottom of the label area that the moon-down notice covers. */
export const MOON_DOWN_NOTICE_HEIGHT = 40;

type Options = {
  snapshot: MoonSnapshot;
  format: DisplayFormat;
  camera: MapCamera;
  size: Size;
  labelArea: Rect;
};

/** Within one pass, a new selected time changes only the selected line, label and moon marker. */
export function useMoonOverlay({ snapshot, format, camera, size, labelArea }: Options): MapOverlay {
  const { day, pass } = snapshot;
  const { lat: originLat, lon: originLon } = getMapOrigin(day.site);
  const projection = useMemo(
    () => createProjection(camera, size, originLon),
    [camera, size, originLon],
  );
  const originPoint = useMemo(
    () => projection.toPoint([originLon, originLat]),
    [projection, originLon, originLat],
  );

  const dayRays = useMemo(() => getDayRays(day, pass, format), [day, pass, format]);
  const dayLines = useMemo(() => toLineFeatures(dayRays), [dayRays]);
  const placedLabels = useMemo(
    () => layOutDayLabels(dayRays, originPoint, projection, labelArea),
    [dayRays, originPoint, projection, labelArea],
  );
  const dayLabels = useMemo(
    () => toLabelFeatures(placedLabels, projection),
    [placedLabels, projection],
  );

  const selectedRay = useMemo(() => getSelectedRay(snapshot, format), [snapshot, format]);
  const selectedLine = useMemo(
    () => toLineFeatures(selectedRay ? [selectedRay] : []),
    [selectedRay],
  );
  const selection =
    selectedRay && layOutSelection(selectedRay, placedLabels, originPoint, projection, labelArea);
  const coveredLabels = selectedRay
    ? (selection?.coveredLabels ?? [])
    : findCoveredLabels(placedLabels, [
        { ...labelArea, top: labelArea.bottom - MOON_DOWN_NOTICE_HEIGHT },
      ]);

  const markers = [
    { id: 'origin', position: [originLon, originLat], element: <View style={styles.origin} /> },
  ];
  if (selection) {
    markers.push({
      id: 'moon',
      position: projection.toPosition(selection.moonPoint),
      element: <MoonMarker snapshot={snapshot} size={MAP_MOON_SIZE} />,
    });
  }

  return {
    ...EMPTY_OVERLAY,
    originLon,
    originLat,
    dayLines,
    dayLabels,
    selectedLine,
    selectedLabel: toLabelFeatures(selection ? [selection.label] : [], projection),
    hiddenLabelIds: coveredLabels.map(({ ray }) => ray.id),
    markers,
  };
}

const styles = StyleSheet.create({
  origin: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.textPrimary,
  },
});
