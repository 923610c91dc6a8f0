import type { BaseServices } from './base';
import type { MapServices } from './map';
import type { RecordingServices } from './recording';
import type { TransferServices } from './transfer';
import type { WearServices } from './wear';

/** Everything that the app needs from outside itself. An entry point hands it in. */
export type AppServices = BaseServices & RecordingServices & MapServices & WearServices & TransferServices;
