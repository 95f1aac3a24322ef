import { randomUUID } from 'node:crypto';

import type { components } from '../../src/api/schema';
import { getRecordKey } from '../../src/database/recordWrites';
import { changeSchema } from '../../src/domain/records';

export type Schemas = components['schemas'];

export interface MockAccount {
  summary: Schemas['AccountSummary'];
  subject: string;
  revision: number;
  records: Map<string, { revision: number; change: Schemas['Change'] }>;
}

function getChangeKey(change: Schemas['Change']) {
  return `${change.type}/${getRecordKey(changeSchema.parse(change))}`;
}

export function createAccount(provider: 'apple' | 'google', subject: string): MockAccount {
  const summary = { id: randomUUID(), provider, email: `${subject}@example.com` };
  return { summary, subject, revision: 0, records: new Map() };
}

export function listRecords<Type extends Schemas['Change']['type']>(
  account: MockAccount,
  type: Type,
) {
  return [...account.records.values()]
    .filter(({ change }) => change.type === type)
    .map(({ change }) => change.record) as Extract<Schemas['Change'], { type: Type }>['record'][];
}

export function saveChange(account: MockAccount, change: Schemas['Change']) {
  account.revision += 1;
  account.records.set(getChangeKey(change), { revision: account.revision, change });
}

/** The newer `updatedAt` wins, and the stored record wins a tie. */
export function applyChange(
  account: MockAccount,
  change: Schemas['Change'],
): Schemas['PushResult'] {
  const stored = account.records.get(getChangeKey(change))?.change;
  if (!stored || change.record.updatedAt > stored.record.updatedAt) {
    saveChange(account, change);
    return { status: 'applied' };
  }
  const isRepeat = JSON.stringify(change) === JSON.stringify(stored);
  return isRepeat ? { status: 'applied' } : { status: 'superseded', change: stored };
}

export function readPage(
  account: MockAccount,
  since: number,
  pageSize: number,
): Schemas['PullResponse'] {
  const entries = [...account.records.values()]
    .filter(({ revision }) => revision > since)
    .sort((first, second) => first.revision - second.revision);
  const page = entries.slice(0, pageSize);
  return {
    changes: page.map(({ change }) => change),
    cursor: page.at(-1)?.revision ?? account.revision,
    hasMore: entries.length > pageSize,
  };
}
