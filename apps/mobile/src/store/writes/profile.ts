import { DEFAULT_GEAR_FIELD, type ProfilePatch } from '@bikeskilog/core/api';
import type { Account } from '../account';
import { selectRecord } from '../selectors';
import { queueEdit } from './edit';

export function editProfile(account: Account, patch: ProfilePatch): Promise<void> {
  const profile = selectRecord(account.store.getState(), 'profile', account.user.id) ?? account.user;
  const needs = Object.values(DEFAULT_GEAR_FIELD).flatMap((field) => patch[field] ?? []);
  return queueEdit(account, 'profile', profile, patch, { title: 'Change settings', path: '/me', needs });
}
