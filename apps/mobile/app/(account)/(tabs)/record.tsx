export { RecordScreen as default } from '../../../src/components/record/RecordScreen';
