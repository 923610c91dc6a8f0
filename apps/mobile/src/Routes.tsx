import { ExpoRoot } from 'expo-router';

const context = require.context('../app');

/** Apart from `registerApp`, because Fast Refresh runs this file again whenever a route is added. */
export function Routes() {
  return <ExpoRoot context={context} />;
}
