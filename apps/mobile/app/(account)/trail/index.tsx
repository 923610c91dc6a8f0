export { TrailsScreen as default } from '../../../src/components/trails/TrailsScreen';
