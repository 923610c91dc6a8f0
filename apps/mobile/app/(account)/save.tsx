export { SaveScreen as default } from '../../src/components/record/SaveScreen';
