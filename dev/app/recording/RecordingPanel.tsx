import { useState } from 'react';
import { readActivityFile } from '@bikeskilog/core/files';
import { useObservable } from '@bikeskilog/mobile/src/hooks/useObservable';
import type { Recorder } from '@bikeskilog/mobile/src/lib/recording/recorder';
import type { LocationAccess } from '@bikeskilog/mobile/src/lib/services/recording';
import { createDemoTrack, type DemoTrackKind } from '../../../test/standIns/demoMountain';
import { devClock } from '../base/clock';
import { locationAccess, setLocationAccess, settingsOpenCount } from './location';
import { isBarometerEnabled, playbackRate, type Player } from './player';

const PLAYBACK_RATES = [1, 10, 60, 200, 600];

const DEMO_TRACK_LABELS: Record<DemoTrackKind, string> = {
  trail: 'Trail ride',
  bikePark: 'Bike park laps',
  shuttle: 'Shuttle day',
  snow: 'Snow day',
};

const ACCESS_LABELS: Record<LocationAccess, string> = {
  always: 'Always',
  whileInUse: 'While in use',
  approximate: 'Approximate',
  denied: 'Denied',
  servicesOff: 'Services off',
  undetermined: 'Not asked yet',
};

const renderOptions = (labels: Record<string, string>) =>
  Object.entries(labels).map(([value, label]) => (
    <option key={value} value={value}>
      {label}
    </option>
  ));

function PlaybackControls({ player, recorder }: { player: Player; recorder: Recorder }) {
  const progress = useObservable(player.progress);
  const rate = useObservable(playbackRate);
  const isRecording = useObservable(recorder.state).header?.status === 'recording';
  const [kind, setKind] = useState<DemoTrackKind>('trail');
  const [fileError, setFileError] = useState('');

  async function playFile(input: HTMLInputElement) {
    const bytes = await input.files?.[0]?.arrayBuffer();
    input.value = '';
    if (!bytes) return;
    try {
      const { track } = readActivityFile(new Uint8Array(bytes), { sport: 'ride' });
      setFileError(track ? '' : 'This file has no track.');
      if (track) await player.playTrack(track);
    } catch (error) {
      setFileError((error as Error).message);
    }
  }

  const playDemoTrack = () => void player.playTrack(createDemoTrack(kind, devClock.now(), Date.now()));

  return (
    <fieldset>
      <legend>Play a track</legend>
      <label>
        Demo track
        <select value={kind} onChange={({ target }) => setKind(target.value as DemoTrackKind)}>
          {renderOptions(DEMO_TRACK_LABELS)}
        </select>
      </label>
      <label>
        Playback speed
        <select value={rate} onChange={({ target }) => playbackRate.set(Number(target.value))}>
          {renderOptions(Object.fromEntries(PLAYBACK_RATES.map((value) => [value, `${value}×`])))}
        </select>
      </label>
      {progress === null ? (
        <button disabled={!isRecording} style={{ opacity: isRecording ? 1 : 0.5 }} onClick={playDemoTrack}>
          Play demo track
        </button>
      ) : (
        <button onClick={player.stopPlayback}>Stop playing ({Math.floor(progress * 100)}%)</button>
      )}
      <input
        type="file"
        aria-label="GPX file to play"
        accept=".gpx,.fit,.tcx"
        disabled={!isRecording}
        onChange={({ target }) => void playFile(target)}
      />
      <p>{isRecording ? fileError || 'Or choose a GPX file to play.' : 'Press Start on the Record tab first.'}</p>
    </fieldset>
  );
}

function SensorControls() {
  const access = useObservable(locationAccess);
  const hasBarometer = useObservable(isBarometerEnabled);
  const hasOpenedSettings = useObservable(settingsOpenCount) > 0;
  return (
    <fieldset>
      <legend>Location</legend>
      <label>
        Permission
        <select value={access} onChange={({ target }) => setLocationAccess(target.value as LocationAccess)}>
          {renderOptions(ACCESS_LABELS)}
        </select>
      </label>
      {hasOpenedSettings && <p>The app opened the phone’s settings. Change the permission here.</p>}
      <label>
        Barometer
        <input
          type="checkbox"
          checked={hasBarometer}
          onChange={({ target }) => isBarometerEnabled.set(target.checked)}
        />
      </label>
    </fieldset>
  );
}

export function RecordingPanel(props: { player: Player; recorder: Recorder }) {
  return (
    <>
      <PlaybackControls {...props} />
      <SensorControls />
    </>
  );
}
