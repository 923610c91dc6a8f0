export { DueScreen as default } from '../../src/components/quiver/DueScreen';
