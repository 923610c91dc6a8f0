import { Router, type RequestHandler } from 'express';
import { feedQuery, profilePatch } from '@bikeskilog/core/api';
import { riderId } from '../auth/sessions';
import type { Context, Feature } from '../context';
import { parseInput } from '../http/errors';
import { reading, writing } from '../http/handlers';
import { deleteAccount } from './deleteAccount';
import { readFeed } from './feed';
import { updateProfile } from './users';

export function accountFeature(context: Context): Feature {
  const { db } = context;
  const feed = reading(db, (account, req) => readFeed(account, parseInput(feedQuery, req.query).since));
  const show = reading(db, (account) => account.profile());
  const edit = writing(db, (account, req) => updateProfile(account, parseInput(profilePatch, req.body)));
  const remove: RequestHandler = async (_req, res) => {
    await deleteAccount(context, riderId(res));
    res.status(204).end();
  };
  return { routes: Router().get('/changes', feed).get('/me', show).patch('/me', edit).delete('/me', remove) };
}
