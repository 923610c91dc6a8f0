import { Router } from 'express';
import { feedQuery, profilePatch } from '@bikeskilog/core/api';
import type { Context, Feature } from '../context';
import { parseInput } from '../http/errors';
import { reading, writing } from '../http/handlers';
import { readFeed } from './feed';
import { updateProfile } from './users';

export function accountFeature({ db }: Context): Feature {
  const feed = reading(db, (account, req) => readFeed(account, parseInput(feedQuery, req.query).since));
  const show = reading(db, (account) => account.profile());
  const edit = writing(db, (account, req) => updateProfile(account, parseInput(profilePatch, req.body)));
  return { routes: Router().get('/changes', feed).get('/me', show).patch('/me', edit) };
}
