import { eq, sql } from 'drizzle-orm';
import type { Request, RequestHandler, Response } from 'express';
import { DAY_MS } from '@bikeskilog/core/api';
import { now } from '../db/columns';
import type { Db } from '../db/connect';
import { HttpError } from '../http/errors';
import { newToken, tokenHash } from './secrets';
import { sessions } from './tables';

/** Counted from the last use, so that a skier is still signed in next winter. */
const SESSION_MS = 400 * DAY_MS;

const presentedHash = (req: Request) => tokenHash(/^Bearer (\S+)$/i.exec(req.get('Authorization') ?? '')?.[1] ?? '');

export async function openSession(db: Db, userId: string): Promise<string> {
  const token = newToken();
  await db.insert(sessions).values({ tokenHash: tokenHash(token), userId, expiresAt: now(SESSION_MS) });
  return token;
}

export async function closeSession(db: Db, req: Request): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, presentedHash(req)));
}

export function requireRider(db: Db): RequestHandler {
  const findSession = db
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('hash')))
    .prepare('find_session');

  return async (req, res, next) => {
    const [session] = req.get('Authorization') ? await findSession.execute({ hash: presentedHash(req) }) : [];
    if (!session || session.expiresAt <= now()) throw new HttpError(401, 'signedOut', 'Sign in to continue');
    if (session.expiresAt < now(SESSION_MS - DAY_MS)) {
      await db
        .update(sessions)
        .set({ expiresAt: now(SESSION_MS) })
        .where(eq(sessions.tokenHash, session.tokenHash));
    }
    res.locals.userId = session.userId;
    next();
  };
}

/** The signed-in user, in any handler behind `requireRider`. */
export const riderId = (res: Response): string => res.locals.userId as string;
