import { Screen } from '../../../src/components/common';

// SLOT
export default function Stats() {
  return <Screen title="Stats" tab />;
}
