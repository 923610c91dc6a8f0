export { SnowDaysScreen as default } from '../../src/components/review/SnowDaysScreen';
