export { RenameRouteScreen as default } from '../../../../src/components/routes/RenameRouteScreen';
