import { lt } from 'drizzle-orm';
import express, { Router } from 'express';
import { sessionInput, type SessionReply } from '@bikeskilog/core/api';
import { findOrCreateUser } from '../account/users';
import type { Context, Feature } from '../context';
import { now } from '../db/columns';
import { HttpError, parseInput } from '../http/errors';
import { clientKey, createRateLimit } from '../http/rateLimit';
import { rateLimits } from '../http/tables';
import { redeemCode, sendCode } from './codes';
import { closeSession, openSession } from './sessions';
import { sessions, signInCodes } from './tables';

export function authFeature(context: Context): Feature {
  const { db, settings } = context;
  const limitClient = createRateLimit(context, 'sign-in-client', settings.SIGN_INS_PER_CLIENT_HOUR, 3600);
  const limitAddress = createRateLimit(context, 'sign-in-address', 10, 3600);

  const openRoutes = Router().post('/auth/session', express.json({ limit: '2kb' }), async (req, res) => {
    const { email, code, units } = parseInput(sessionInput, req.body);
    await limitClient(clientKey(req));
    if (code === undefined) {
      await limitAddress(email);
      await sendCode(context, email);
      res.status(202).json({ sent: true });
      return;
    }
    if (!(await redeemCode(context, email, code))) {
      const message = 'That code is wrong or has expired';
      throw new HttpError(401, 'wrongCode', message, { fields: { code: message } });
    }
    const user = await findOrCreateUser(db, email, units);
    res.status(201).json({ token: await openSession(db, user.id), user } satisfies SessionReply);
  });

  const routes = Router().delete('/auth/session', async (req, res) => {
    await closeSession(db, req);
    res.status(204).end();
  });

  async function forgetExpired() {
    await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now()));
    await db.delete(sessions).where(lt(sessions.expiresAt, now()));
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  }

  return { openRoutes, routes, tasks: { forgetExpired }, schedule: [{ task: 'forgetExpired', match: '17 * * * *' }] };
}
