import { View } from 'react-native';
import type { TrackMapProps } from './types';

// SLOT
export function TrackMap({ style }: TrackMapProps) {
  return <View style={style} />;
}
