import { deviceServices } from './src/device';
import { registerApp } from './src/registerApp';

registerApp(deviceServices());
