import type { StyleProp, ViewStyle } from 'react-native';
import type { LatLon } from '@bikeskilog/core/geo';
import type { IndexRange } from '../../lib/map/trackLine';
import type { Observable } from '../../lib/observable';

export type { IndexRange };

export interface TrackMapProps {
  /** What a screen reader says, such as "Map of this ride". */
  label: string;
  /** The line. While recording, the same array may grow in place; pass `count` then. */
  points: readonly LatLon[];
  /** How many of the points to draw. All of them by default. */
  count?: number;
  /** Indexes of the points that follow a pause. No line leads to them. */
  breaks?: readonly number[];
  /** Lifts and shuttles, drawn grey and dashed. */
  uplifts?: readonly IndexRange[];
  /** A stretch to bring forward and into view. */
  highlight?: IndexRange | null;
  /** A recording in progress: the map follows this position, which is null before the first fix. */
  live?: { position: LatLon | null };
  /** The marker's place as a fractional index, or null for none. It moves without rendering the map again. */
  cursor?: Observable<number | null>;
  /** Keeps the marker in the middle. */
  follow?: boolean;
  /** The rider moved the map by hand, which ends following. */
  onPan?(): void;
  /** The rider tapped the line at this index. */
  onPickPoint?(index: number): void;
  /** With it, the map has a full-screen button. The screen then gives the map all of its room. */
  fullScreen?: { active: boolean; onToggle(): void };
  style?: StyleProp<ViewStyle>;
}
