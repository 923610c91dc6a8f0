import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { projectPath } from '../test/support/expo';

test('an app port that is in use stops the start and names its setting', async () => {
  const otherServer = createServer().listen(0, 'localhost');
  onTestFinished(() => void otherServer.close());
  await once(otherServer, 'listening');
  const { port } = otherServer.address() as AddressInfo;

  const result = promisify(execFile)(process.execPath, ['--import', 'tsx', projectPath('dev/start.ts')], {
    env: { ...process.env, APP_PORT: String(port) },
    timeout: 50_000,
  });
  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`Port ${port} is in use. Set APP_PORT to a free one.`),
  });
}, 60_000);
