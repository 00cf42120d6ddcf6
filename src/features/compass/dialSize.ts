import type { Size } from '../../math/plane';

const MIN_DIAL_SIZE = 240;
/** Heights at the nominal text size: readout, guidance and pass summary, with their gaps. */
const TEXT_ROWS_HEIGHT = 116;
const LEGEND_HEIGHT = 22;

/** As space shrinks the legend goes first, then the dial shrinks, and then the content scrolls. */
export function fitDial({ width, height }: Size, textScale: number) {
  const availableHeight = height - TEXT_ROWS_HEIGHT * textScale;
  const spareHeight = availableHeight - LEGEND_HEIGHT * textScale - width;
  return {
    dialSize: Math.floor(Math.max(MIN_DIAL_SIZE, Math.min(width, availableHeight))),
    hasLegend: spareHeight >= 0,
    /** On a tall screen, half of the spare height goes above the dial. */
    topMargin: Math.max(0, Math.floor(spareHeight / 2)),
  };
}
