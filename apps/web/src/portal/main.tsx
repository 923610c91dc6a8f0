import '../shell/configureZod';
import { mountPage } from '../shell/mountPage';
import { PortalPage } from './PortalPage';
import './portal.css';

mountPage(<PortalPage />, {
  title: 'Shop portal',
  introduction: 'Publish work, inspections and estimates to your customers’ gear. Sign in with your staff address.',
  sessionKey: 'portal/session/v1',
});
