import type { LatLon } from '@bikeskilog/core/geo';
import type { Recorder } from '../recording/recorder';

/** A position from the platform. A value that the platform marks as unknown is null. */
export interface LocationFix extends LatLon {
  timestampMs: number;
  accuracyM: number | null;
  altitudeM: number | null;
  speedMps: number | null;
}

/** The location permission and the system's location switch, reduced to the most limiting of the two. */
export type LocationAccess = 'undetermined' | 'denied' | 'servicesOff' | 'approximate' | 'whileInUse' | 'always';

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's foreground prompt, unless it has been answered. */
  requestAccess(): Promise<LocationAccess>;
  /** Shows the system's "always" prompt, unless it has been answered. On Android this is a settings page. */
  requestBackgroundAccess(): Promise<LocationAccess>;
  /** Opens the settings page on which `access` can be changed. */
  openSettings(access: LocationAccess): Promise<void>;
  /** Starts or restarts the background task that calls `Recorder.addFixes`. Requires the app in the foreground. */
  startUpdates(): Promise<void>;
  stopUpdates(): Promise<void>;
  /** Foreground positions for display before Start. They are never recorded. Returns the unsubscribe function. */
  watchPosition(listener: (fix: LocationFix) => void): () => void;
}

export interface BarometerService {
  /** Calls `listener` about once a second, and never on a phone without the sensor. Returns the unsubscribe function. */
  watchPressure(listener: (pressureHpa: number) => void): () => void;
}

export type HapticEvent = 'start' | 'pause' | 'stop';

export interface RecordingServices {
  /** One for the process, shared by the background task and the screens. */
  recorder: Recorder;
  location: LocationService;
  playHaptic(event: HapticEvent): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
}
