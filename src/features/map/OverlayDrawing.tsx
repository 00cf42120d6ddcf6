import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Anchored } from '../../components/Anchored';
import { DrawingText } from '../../components/AppText';
import { MAP_LABEL_PADDING, MAP_LABEL_STYLES, MAP_LINE_STYLES } from '../../config/mapStyle';
import { colors, radii } from '../../config/theme';
import { type Size, toPathData } from '../../math/plane';
import type { MapCamera, MapLabels, MapLines, MapOverlay } from '../../services/tileMap';
import { clipPolyline } from './clipPolyline';
import { createProjection, type Projection } from './mercator';

type LinesProps = { lines: MapLines; projection: Projection; size: Size };

const Lines = memo(function Lines({ lines, projection, size }: LinesProps) {
  const bounds = { left: 0, top: 0, right: size.width, bottom: size.height };
  return MAP_LINE_STYLES.map(({ kind, color, width, casingWidth }) => {
    const pathData = lines.features
      .filter(({ properties }) => properties.kind === kind)
      .flatMap(({ geometry }) => clipPolyline(geometry.coordinates.map(projection.toPoint), bounds))
      .map(toPathData)
      .join('');
    if (pathData === '') return null;
    return (
      <G key={kind}>
        {casingWidth > 0 && (
          <Path d={pathData} stroke={colors.lineCasing} strokeWidth={casingWidth} />
        )}
        <Path testID={`map-line-${kind}`} d={pathData} stroke={colors[color]} strokeWidth={width} />
      </G>
    );
  });
});

type LabelProps = { feature: MapLabels['features'][number]; projection: Projection };

const Label = memo(function Label({ feature: { geometry, properties }, projection }: LabelProps) {
  const { background, text, detail, variant } = MAP_LABEL_STYLES[properties.kind];
  return (
    <Anchored point={projection.toPoint(geometry.coordinates)}>
      <View style={[styles.label, { backgroundColor: colors[background] }]}>
        <DrawingText
          testID={`map-label-${properties.kind}`}
          variant={variant}
          weight="semibold"
          color={text}
        >
          {properties.text}{' '}
          <DrawingText variant={variant} weight="semibold" color={detail}>
            {properties.detail}
          </DrawingText>
        </DrawingText>
      </View>
    </Anchored>
  );
});

type Props = { overlay: MapOverlay; camera: MapCamera; size: Size };

/** Draws `overlay` without a tile provider, from the same features that one receives. */
export function OverlayDrawing({ overlay, camera, size }: Props) {
  const { originLon } = overlay;
  const projection = useMemo(
    () => createProjection(camera, size, originLon),
    [camera, size, originLon],
  );
  const labels = [...overlay.dayLabels.features, ...overlay.selectedLabel.features];
  return (
    <View aria-hidden style={styles.layer}>
      <Svg {...size} fill="none">
        <Lines lines={overlay.gridLines} projection={projection} size={size} />
        <Lines lines={overlay.dayLines} projection={projection} size={size} />
      </Svg>
      {/* A separate Svg, so that a time change does not redraw the other lines. */}
      <Svg {...size} fill="none" style={styles.layer}>
        <Lines lines={overlay.selectedLine} projection={projection} size={size} />
      </Svg>
      {labels
        .filter(({ properties }) => !overlay.hiddenLabelIds.includes(properties.id))
        .map((feature) => (
          <Label key={feature.properties.id} feature={feature} projection={projection} />
        ))}
      {overlay.markers.map(({ id, position, element }) => (
        <Anchored key={id} point={projection.toPoint(position)}>
          {element}
        </Anchored>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  label: {
    paddingHorizontal: MAP_LABEL_PADDING.horizontal,
    paddingVertical: MAP_LABEL_PADDING.vertical,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.lineCasing,
  },
});
