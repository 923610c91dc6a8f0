export { QuiverScreen as default } from '../../../src/components/quiver/QuiverScreen';
