import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { deviceServices } from './src/device';
import { defineLocationTask } from './src/device/locationTask';
import { registerApp } from './src/registerApp';

const services = deviceServices();

// A background launch runs this file and mounts no screen.
defineLocationTask(TaskManager, services.recorder, Platform.OS);
registerApp(services);
