import '@expo/metro-runtime';
import { registerApp } from '@bikeskilog/mobile/src/registerApp';
import { baseStandIns } from './base';
import { createFrame } from './Frame';
import { createMapStandIns } from './map';
import { createRecordingStandIns } from './recording';
import { createTransferStandIns } from './transfer';
import { createWearStandIns } from './wear';

const base = baseStandIns();
const recording = createRecordingStandIns(base.services);
const map = createMapStandIns(base.services);
const wear = createWearStandIns(base.services);
const transfer = createTransferStandIns();
const all = [base, recording, map, wear, transfer];

Object.assign(window, { dev: Object.assign({}, ...all.map(({ controls }) => controls)) as object });

registerApp(
  { ...base.services, ...recording.services, ...map.services, ...wear.services, ...transfer.services },
  createFrame(all.map(({ panel }) => panel)),
);
