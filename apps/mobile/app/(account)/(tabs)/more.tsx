export { MoreScreen as default } from '../../../src/components/shell/MoreScreen';
