import type { StandInServer } from '../../test/support/standInServer';
import { DEMO_RIDER } from '../logins';

// SLOT
export async function seedDemo(server: StandInServer): Promise<void> {
  await server.signUp(DEMO_RIDER);
}
