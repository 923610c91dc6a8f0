export { ImportScreen as default } from '../../../src/components/transfer/ImportScreen';
