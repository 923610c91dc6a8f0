import { Screen } from '../../../src/components/common';

// SLOT
export default function Activities() {
  return <Screen title="Activities" tab />;
}
