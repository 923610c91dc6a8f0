import '@expo/metro-runtime';
import { registerApp } from '@bikeskilog/mobile/src/registerApp';
import { baseStandIns } from './base';
import { createFrame } from './Frame';
import { mapStandIns } from './map';
import { recordingStandIns } from './recording';
import { transferStandIns } from './transfer';
import { wearStandIns } from './wear';

const base = baseStandIns();
const recording = recordingStandIns(base.services);
const map = mapStandIns(base.services);
const wear = wearStandIns(base.services);
const transfer = transferStandIns(base.services);
const all = [base, recording, map, wear, transfer];

Object.assign(window, { dev: Object.assign({}, ...all.map(({ controls }) => controls)) as object });

registerApp(
  { ...base.services, ...recording.services, ...map.services, ...wear.services, ...transfer.services },
  createFrame(all.map(({ panel }) => panel)),
);
