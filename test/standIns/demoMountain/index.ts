export type { LineName } from './network';
export { DEMO_ORIGIN } from './terrain';
export { createDemoTrack, getDemoLinePoints, type DemoTrackKind } from './tracks';
