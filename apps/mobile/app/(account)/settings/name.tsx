export { DisplayNameScreen as default } from '../../../src/components/settings/DisplayNameScreen';
