export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  jpeg: Uint8Array;
  /** A temporary URI of the same image, for the preview. */
  uri: string;
}

export interface WeeklyReminder {
  /** 0 is Sunday, as in `Date.getDay`. */
  weekday: number;
  /** In the device's time zone. */
  hour: number;
  title: string;
  body: string;
}

/** The app's single local notification. Calls take effect in the order in which they are made. */
export interface Reminders {
  /** Prompts if the system still allows it. Resolves with whether notifications are permitted. */
  requestPermission(): Promise<boolean>;
  /** Replaces the scheduled reminder. */
  schedule(reminder: WeeklyReminder): Promise<void>;
  /** Also dismisses a reminder that was already delivered. */
  cancel(): Promise<void>;
  /** Calls `listener` when the user taps the reminder, including a tap that launched the app. Returns an unsubscriber. */
  addTapListener(listener: () => void): () => void;
}

export interface WearServices {
  /** Resolves with null if the user cancels. */
  pickPhoto(source: PhotoSource): Promise<PickedPhoto | null>;
  reminders: Reminders;
}
