export { EstimatesScreen as default } from '../../src/components/shops/EstimatesScreen';
