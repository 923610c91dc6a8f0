import { MissingScreen } from '../src/components/common';

export default function NotFound() {
  return <MissingScreen what="page" />;
}
