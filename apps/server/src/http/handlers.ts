import type { Request, RequestHandler, Response } from 'express';
import { Account } from '../account/account';
import { Deleted, writeAccount, type AccountWrite } from '../account/write';
import { riderId } from '../auth/sessions';
import type { Db } from '../db/connect';

type Params = Record<string, string>;
type Handler<A> = (account: A, req: Request<Params, unknown, unknown>, res: Response) => Promise<unknown>;

/** Answers with what the handler reads from the signed-in rider's account. */
export const reading =
  (db: Db, handle: Handler<Account>): RequestHandler<Params> =>
  async (req, res) => {
    res.json(await handle(new Account(db, riderId(res)), req, res));
  };

/**
 * Runs the handler in one transaction and answers with its result, or 204 without one. `X-Revision` tells the phone
 * how far it must read the feed to see the write. Deletes win: a write to a deleted record succeeds and changes nothing.
 */
export const writing =
  (db: Db, handle: Handler<AccountWrite>): RequestHandler<Params> =>
  async (req, res) => {
    try {
      const { result, revision } = await writeAccount(db, riderId(res), async (account) => {
        const result = await handle(account, req, res);
        return { result, revision: account.revision };
      });
      res.set('X-Revision', String(revision));
      if (result === undefined) res.status(204).end();
      else res.json(result);
    } catch (error) {
      if (!(error instanceof Deleted)) throw error;
      res.set('X-Revision', String(error.revision)).status(200).json({ id: error.id, deleted: true });
    }
  };

/** `writing` with a `prepare` step that runs first, so that it holds no database connection or row lock. */
export function createPreparedWriteHandler<Prepared>(
  db: Db,
  prepare: (req: Request<Params, unknown, unknown>) => Promise<Prepared>,
  handle: (account: AccountWrite, prepared: Prepared, res: Response) => Promise<unknown>,
): RequestHandler<Params> {
  return async (req, res, next) => {
    const prepared = await prepare(req);
    const handleWrite = writing(db, (account) => handle(account, prepared, res));
    await handleWrite(req, res, next);
  };
}

/** A write that answers 201. */
export const creating = (db: Db, handle: Handler<AccountWrite>): RequestHandler<Params> =>
  writing(db, (account, req, res) => handle(account, req, res.status(201)));
