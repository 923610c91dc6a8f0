import { Screen } from '../../../src/components/common';

// SLOT
export default function Quiver() {
  return <Screen title="Quiver" tab />;
}
