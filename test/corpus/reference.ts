import { join } from 'node:path';

/** A path inside the folder given to `npm run check:corpus`, such as "corpus/rides.json". */
export const referencePath = (path: string): string => join(process.env.CORPUS_DIR!, path);
