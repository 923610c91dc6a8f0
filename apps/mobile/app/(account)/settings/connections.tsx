export { ConnectionsScreen as default } from '../../../src/components/connections/ConnectionsScreen';
