import '../shell/configureZod';
import 'leaflet/dist/leaflet.css';
import { mountPage } from '../shell/mountPage';
import { BuilderPage } from './BuilderPage';
import './builder.css';

mountPage(<BuilderPage />, {
  title: 'Route builder',
  introduction:
    'Draw a route here and find it in the app, ready for your GPS. Sign in with the address that you use there.',
  sessionKey: 'builder/session/v1',
});
