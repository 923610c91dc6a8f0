import { Screen } from '../../../src/components/common';

// SLOT
export default function Record() {
  return <Screen title="Record" tab />;
}
