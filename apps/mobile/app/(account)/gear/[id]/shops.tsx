export { GearShopsScreen as default } from '../../../../src/components/shops/GearShopsScreen';
