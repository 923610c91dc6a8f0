export { ExportScreen as default } from '../../../src/components/transfer/ExportScreen';
