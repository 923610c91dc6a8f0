import * as FileSystem from 'expo-file-system';
import * as ImageManipulator from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import type { BaseServices } from '../lib/services/base';
import type { WearServices } from '../lib/services/wear';
import { createPhotoPicker } from './photoPicker';
import { createReminders } from './reminders';

export function createWearServices(_base: BaseServices): WearServices {
  return {
    pickPhoto: createPhotoPicker(ImagePicker, ImageManipulator, FileSystem),
    reminders: createReminders(Notifications),
  };
}
