import type { Activity } from '@bikeskilog/core/api';
import type { TrackAnalysis } from '@bikeskilog/core/track';
import { hasMovement } from '../../../lib/replay/timeline';
import { Hint } from '../../common';

/** Explains why the map, the replay or the elevation is missing. */
export function TrackHint({ activity, analysis }: { activity: Activity; analysis: TrackAnalysis | null }) {
  if (activity.setting === 'virtual') {
    return <Hint icon="monitor">This was a virtual ride, so there is no map.</Hint>;
  }
  if (activity.setting === 'indoor') return <Hint icon="home-outline">This was indoors, so there is no map.</Hint>;
  if (activity.trackRef === null) {
    return <Hint icon="map-marker-off-outline">No track was recorded, so there is no map.</Hint>;
  }
  if (analysis && !hasMovement(analysis)) return <Hint>This track stays in one spot, so there is no replay.</Hint>;
  if (analysis && !analysis.profile.eleM) return <Hint>This track has no elevation, so the chart shows speed.</Hint>;
  return null;
}
