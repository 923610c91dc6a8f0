import type { Sport } from '@bikeskilog/core/api';
import type { RawPoint } from '@bikeskilog/core/track';
import type { SharedFile } from './base';

/** An HTTP transfer that is streamed from or to disk, so its size is not limited by memory. */
export interface TransferRequest {
  uri: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(transferredBytes: number): void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** POSTs the file as the request body. Resolves with any HTTP response, and rejects on a network error. */
  upload(request: TransferRequest): Promise<Response>;
  /** Deletes the app's temporary copy of the file. */
  deleteCopy(): void;
}

export interface DownloadedFile {
  share(): Promise<void>;
}

export interface HealthWorkout {
  uuid: string;
  sport: Sport;
  isIndoor: boolean;
  deviceName: string | null;
  startMs: number;
  endMs: number;
  durationSec: number;
  distanceM?: number;
  climbM?: number;
  descentM?: number;
  /** The intervals during which the user paused the workout. */
  pauses: { startMs: number; endMs: number }[];
  /** In any order. Empty when the workout has no route yet. */
  points: RawPoint[];
}

export interface HealthStore {
  /** Resolves whether or not access is granted: iOS does not disclose a denied read permission. */
  requestAccess(): Promise<void>;
  /** False while the phone is locked. */
  isReadable(): boolean;
  /** Reads the next rides and snow days after `anchor`. Returns null when there are no more changes. */
  readBatch(anchor: string | undefined): Promise<{ workouts: HealthWorkout[]; anchor: string } | null>;
  findWorkout(uuid: string): Promise<HealthWorkout | undefined>;
  /** Calls `listener` when workouts change. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export interface TransferServices {
  /** Resolves with an empty array when the user cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Rejects on a network error or a non-2xx status. */
  downloadFile(request: TransferRequest, file: Omit<SharedFile, 'content'>): Promise<DownloadedFile>;
  /** Null where Apple Health does not exist. */
  health: HealthStore | null;
}
