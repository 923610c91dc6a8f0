import type { Db } from '../db/connect';

/** One thing that `npm run operator` can do. */
export interface OperatorCommand {
  name: string;
  /** Its arguments and what it does, for the list of commands. */
  usage: string;
  /** Resolves with what to print. An error's message is printed too, so write it for the operator. */
  run(db: Db, args: string[]): Promise<string>;
}
