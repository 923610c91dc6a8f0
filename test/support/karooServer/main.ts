import { createKarooStandInClient } from '../../standIns/providers/karoo';
import { startTestServer } from '../server';

const [databaseUrl, karooUrl] = process.argv.slice(2);
const server = await startTestServer({
  env: { DATABASE_URL: databaseUrl },
  providers: [createKarooStandInClient(karooUrl)],
});

process.on('disconnect', () => process.exit());
process.send!({ url: server.url, session: (await server.signUp()).session });
