import { mapColors } from '@bikeskilog/core/look';
import type { PaintName } from '@bikeskilog/core/tiles';

/**
 * In order of priority. In points: `margin` is the free space around a label, and `offsets` are the distances across
 * the text at which it may be placed.
 */
export const LABEL_STYLES = {
  country: { fontSize: 12, color: mapColors.minorLabel, margin: 8, offsets: [0, 18] },
  town: { fontSize: 13, color: mapColors.label, margin: 12, offsets: [0, 18, -18] },
  peak: { fontSize: 11, color: mapColors.label, margin: 10, offsets: [-14, 14] },
  village: { fontSize: 11, color: mapColors.label, margin: 10, offsets: [0, -15, 15] },
  line: { fontSize: 10, color: mapColors.minorLabel, margin: 4, offsets: [-11, 11, -18, 18] },
};

export type LabelKind = keyof typeof LABEL_STYLES;

/** The zoom from which a named line of each paint is labeled. */
export const LINE_LABEL_MIN_ZOOMS: Partial<Record<PaintName, number>> = {
  lift: 12.5,
  river: 13,
  path: 13.2,
  piste: 14,
  majorRoad: 14.5,
  stream: 15,
  minorRoad: 16,
};
