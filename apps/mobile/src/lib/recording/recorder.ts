import type { Activity } from '@bikeskilog/core/api';
import type { Account } from '../../store/account';
import { selectActivity } from '../../store/selectors';
import { addActivity } from '../../store/writes/activities';
import { inTurn } from '../inTurn';
import { observable } from '../observable';
import type { LocationFix } from '../services/recording';
import { createActivityDraft } from './activityDraft';
import type { RecordingChoices, RecordingHeader, StartOptions } from './header';
import { createLazyObservable } from './lazyObservable';
import { openRepository, readOwnerId, type RecordingRepository, type RepositoryServices } from './repository';
import { createSensors, type SensorServices } from './sensors';

export interface RecorderState {
  /** The account whose recording is loaded, or null before loading and after sign-out. */
  userId: string | null;
  header: RecordingHeader | null;
  /** The last read or write failed. Unwritten data is in memory, and `checkpoint` retries. */
  hasStorageError: boolean;
  /** Location updates could not be started. `handleForeground` retries. */
  hasLocationError: boolean;
}

/** Connects the background task, the screens and storage. It needs no screen, store or session to keep fixes. */
export function createRecorder(services: RepositoryServices & SensorServices) {
  const { clock, storage, crashes } = services;
  const runSerially = inTurn();
  const sensors = createSensors(services);
  /** Signed-out accounts whose last write failed, by user id. Their data waits in memory for the next sign-in. */
  const unflushedRepositories = new Map<string, RecordingRepository>();
  /** Batches that have arrived and wait for the recording to load. */
  const pendingBatches: { fixes: readonly LocationFix[]; arrivalMs: number }[] = [];
  let repository: RecordingRepository | null = null;
  let account: Account | null = null;
  let isAccountLoaded = false;

  const getRecording = () => repository?.getRecording() ?? null;
  const isRecording = () => getRecording()?.getHeader().status === 'recording';
  const progress = createLazyObservable(() => getRecording()?.getProgress() ?? null);
  const state = observable<RecorderState>({
    userId: null,
    header: null,
    hasStorageError: false,
    hasLocationError: false,
  });

  function updateState(fields: Partial<RecorderState>) {
    const names = Object.keys(fields) as (keyof RecorderState)[];
    if (names.some((name) => fields[name] !== state.get()[name])) state.set({ ...state.get(), ...fields });
  }

  /** Runs `operation` and records in `flag` whether it failed. Only the first of consecutive failures is reported. */
  async function trackFailure(flag: 'hasStorageError' | 'hasLocationError', operation: () => Promise<void>) {
    try {
      await operation();
      updateState({ [flag]: false });
    } catch (error) {
      if (!state.get()[flag]) crashes.report(error, 'recording');
      updateState({ [flag]: true });
    }
  }

  function publishChanges() {
    sensors.setBarometerEnabled(isRecording());
    progress.invalidate();
    updateState({ userId: repository?.userId ?? null, header: getRecording()?.getHeader() ?? null });
  }

  const syncLocation = () => trackFailure('hasLocationError', () => sensors.setLocationEnabled(isRecording()));

  /** Stops the loaded recording and leaves it in its account's storage. */
  async function closeRepository() {
    const closing = repository;
    if (!closing) return;
    if (isRecording()) closing.getRecording()?.suspend('stopped');
    repository = null;
    try {
      await closing.flush();
      await closing.releaseOwnership();
    } catch (error) {
      crashes.report(error, 'recording');
      unflushedRepositories.set(closing.userId, closing);
    }
  }

  async function loadRepository(userId: string | undefined) {
    if (!userId) return;
    repository =
      unflushedRepositories.get(userId) ?? (await openRepository(services, userId, sensors.getPressureAltitudeM));
    unflushedRepositories.delete(userId);
  }

  /** Also completes a save that was interrupted after its activity was stored. */
  async function loadAccount({ user, store }: Account) {
    if (repository?.userId !== user.id) {
      await closeRepository();
      await loadRepository(user.id);
    }
    const recordingId = getRecording()?.getHeader().id;
    if (recordingId && selectActivity(store.getState(), recordingId)) await repository?.removeSavedRecording();
    isAccountLoaded = true;
  }

  /** Loads the signed-in account's recording or, in a background launch, the stored owner's. */
  async function ensureLoaded() {
    if (account && !isAccountLoaded) await loadAccount(account);
    else if (!repository) await loadRepository(await readOwnerId(storage));
  }

  /** Applies `change` in memory, writes it, and then shows it. A storage failure sets `hasStorageError`. */
  const applyChange = (change?: () => void) =>
    runSerially(async () => {
      await trackFailure('hasStorageError', async () => {
        await ensureLoaded();
        for (const { fixes, arrivalMs } of pendingBatches.splice(0)) getRecording()?.addFixes(fixes, arrivalMs);
        change?.();
        await repository?.flush();
      });
      publishChanges();
    });

  const runCommand = (change: () => void) => applyChange(change).then(syncLocation);

  /** Runs a step that ends the recording. Unlike a command, it rejects when storage fails. */
  const finishRecording = <T>(step: () => Promise<T>) =>
    runSerially(() => step().finally(publishChanges)).finally(syncLocation);

  return {
    state,
    progress,

    /** The background task's entry point. Batches may overlap, repeat and arrive in any order. Never rejects. */
    async addFixes(fixes: readonly LocationFix[]): Promise<void> {
      pendingBatches.push({ fixes, arrivalMs: clock.now() });
      await applyChange();
      if (!isRecording() && !state.get().hasStorageError) await syncLocation();
    },

    /** Retries a failed write, stores the timer and refreshes `progress`. */
    checkpoint: () => applyChange(),

    attachAccount(signedIn: Account): Promise<void> {
      account = signedIn;
      isAccountLoaded = false;
      return applyChange();
    },

    /** For sign-out and account deletion. Once it resolves, location is off and nothing more is written. */
    detachAccount(): Promise<void> {
      account = null;
      return finishRecording(closeRepository);
    },

    /** Restarts the sensors, which the platform allows only in the foreground, or ends an outage. */
    handleForeground(): Promise<void> {
      sensors.renewBarometerSubscription();
      return runCommand(() => getRecording()?.resolveOutage());
    },

    start: (options: StartOptions) => runCommand(() => repository?.startRecording(options)),
    pause: () => runCommand(() => getRecording()?.suspend('paused')),
    resume: () => runCommand(() => getRecording()?.resume()),
    stop: () => runCommand(() => getRecording()?.suspend('stopped')),
    setChoices: (choices: RecordingChoices) => applyChange(() => getRecording()?.setChoices(choices)),

    discard: () =>
      finishRecording(async () => {
        // A failed save can leave the track's file behind.
        await account?.tracks.forgetUnused([getRecording()?.getHeader().id]);
        await repository?.discardRecording();
      }),

    /** The journal is erased only after the track and its queue entry are stored. Null if there is nothing to save. */
    save: () =>
      finishRecording(async (): Promise<Activity | null> => {
        const recording = getRecording();
        if (!recording || !account || account.user.id !== repository?.userId) return null;
        recording.suspend('stopped');
        const stopped = recording.getProgress();
        const activity = await addActivity(account, createActivityDraft(stopped), stopped.track);
        await repository.removeSavedRecording();
        return activity;
      }),
  };
}
export type Recorder = ReturnType<typeof createRecorder>;
