import * as HealthKit from '@kingstinct/react-native-healthkit';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import type { TransferServices } from '../lib/services/transfer';
import { createFileDownloader, createFilePicker } from './fileTransfer';
import { createHealthStore } from './health';

export function createTransferServices(): TransferServices {
  return {
    pickFiles: createFilePicker(DocumentPicker, FileSystem),
    downloadFile: createFileDownloader(FileSystem, Sharing),
    health: createHealthStore(HealthKit),
  };
}
