export { redirectSignInReturn as redirectSystemPath } from '../src/components/connections/returnLink';
