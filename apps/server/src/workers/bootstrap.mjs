// Worker threads do not inherit the main thread's TypeScript loader, so this JavaScript entry registers it.
import { register } from 'tsx/esm/api';

register();

export default (await import('./tasks.ts')).runTask;
