import { Image, Images, LineLayer, MarkerView, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MAP_LABEL_PADDING,
  MAP_LABEL_STYLES,
  MAP_LINE_STYLES,
  MAPBOX_LABEL_FONTS,
} from '../../../config/mapStyle';
import { colors, typography } from '../../../config/theme';
import type { MapLabelKind, MapLabels, MapLineKind, MapLines, MapOverlay } from '../../tileMap';

const DAY_KINDS: MapLabelKind[] = ['dimmed', 'hour', 'event'];
const SELECTED_KINDS: MapLabelKind[] = ['selected'];
const GRID_KINDS: MapLineKind[] = ['grid'];

const getPillImageName = (kind: MapLabelKind) => `moonward-pill-${kind}`;

type LineSourceProps = { id: string; lines: MapLines; kinds: MapLineKind[] };

const LineSource = memo(function LineSource({ id, lines, kinds }: LineSourceProps) {
  const layers = MAP_LINE_STYLES.filter(({ kind }) => kinds.includes(kind))
    .flatMap(({ kind, color, width, casingWidth }) => [
      {
        kind,
        layerId: `${id}-${kind}-casing`,
        lineColor: colors.lineCasing,
        lineWidth: casingWidth,
      },
      { kind, layerId: `${id}-${kind}`, lineColor: colors[color], lineWidth: width },
    ])
    .filter(({ lineWidth }) => lineWidth > 0);
  return (
    <ShapeSource id={id} shape={lines}>
      {layers.map(({ kind, layerId, ...style }) => (
        <LineLayer
          key={layerId}
          id={layerId}
          filter={['==', ['get', 'kind'], kind]}
          style={{ ...style, lineCap: 'round', lineJoin: 'round' }}
        />
      ))}
    </ShapeSource>
  );
});

function getLabelLayerStyle(kind: MapLabelKind) {
  const { background, text, detail, variant } = MAP_LABEL_STYLES[kind];
  const { horizontal, vertical } = MAP_LABEL_PADDING;
  return {
    textField: [
      'format',
      ['get', 'text'],
      {},
      ' ',
      {},
      ['get', 'detail'],
      { 'text-color': colors[detail] },
    ] as const,
    textFont: MAPBOX_LABEL_FONTS,
    textSize: typography[variant].fontSize,
    textColor: colors[text],
    textMaxWidth: 100,
    // The halo has the pill's colour, and keeps the text legible until the pill image is ready.
    textHaloColor: colors[background],
    textHaloWidth: 2,
    iconImage: getPillImageName(kind),
    iconTextFit: 'both' as const,
    iconTextFitPadding: [vertical, horizontal, vertical, horizontal],
    // The app's own layout already keeps the labels apart.
    textAllowOverlap: true,
    iconAllowOverlap: true,
  };
}

type LabelSourceProps = {
  id: string;
  labels: MapLabels;
  kinds: MapLabelKind[];
  hiddenIds?: string;
};

/** Labels have their own source, so that missing glyphs cannot keep a line from drawing. */
const LabelSource = memo(function LabelSource({
  id,
  labels,
  kinds,
  hiddenIds = '',
}: LabelSourceProps) {
  return (
    <ShapeSource id={id} shape={labels}>
      {kinds.map((kind) => (
        <SymbolLayer
          key={kind}
          id={`${id}-${kind}`}
          filter={[
            'all',
            ['==', ['get', 'kind'], kind],
            ['!', ['in', ['get', 'id'], ['literal', hiddenIds.split(',')]]],
          ]}
          style={getLabelLayerStyle(kind)}
        />
      ))}
    </ShapeSource>
  );
});

/** Each image has about its label's proportions, because `iconTextFit` scales all of it. */
const PILL_WIDTHS: Record<MapLabelKind, number> = {
  dimmed: 56,
  hour: 56,
  event: 84,
  selected: 160,
};

const PillImages = memo(function PillImages() {
  return (
    <Images>
      {[...DAY_KINDS, ...SELECTED_KINDS].map((kind) => (
        <Image key={kind} name={getPillImageName(kind)}>
          <View
            collapsable={false}
            style={[
              styles.pill,
              {
                width: PILL_WIDTHS[kind],
                backgroundColor: colors[MAP_LABEL_STYLES[kind].background],
              },
            ]}
          />
        </Image>
      ))}
    </Images>
  );
});

export function MapboxOverlay({ overlay }: { overlay: MapOverlay }) {
  return (
    <>
      <PillImages />
      <LineSource id="grid-lines" lines={overlay.gridLines} kinds={GRID_KINDS} />
      <LineSource id="day-lines" lines={overlay.dayLines} kinds={DAY_KINDS} />
      <LineSource id="selected-line" lines={overlay.selectedLine} kinds={SELECTED_KINDS} />
      {/* A joined string compares by value, so an unchanged set of ids causes no update. */}
      <LabelSource
        id="day-labels"
        labels={overlay.dayLabels}
        kinds={DAY_KINDS}
        hiddenIds={overlay.hiddenLabelIds.join(',')}
      />
      <LabelSource id="selected-label" labels={overlay.selectedLabel} kinds={SELECTED_KINDS} />
      {overlay.markers.map(({ id, position, element }) => (
        <MarkerView key={id} coordinate={position} allowOverlap>
          {element}
        </MarkerView>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { height: 20, borderRadius: 10, borderWidth: 1, borderColor: colors.lineCasing },
});
