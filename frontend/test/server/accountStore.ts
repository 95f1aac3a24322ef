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

/** Like the backend, keeps the import time that a phone which has not pulled it would erase. */
function keepImportTime(winner: Schemas['Change'], loser: Schemas['Change']): Schemas['Change'] {
  if (winner.type !== 'connection' || loser.type !== 'connection') return winner;
  if (winner.record.lastSyncAt !== null || loser.record.lastSyncAt === null) return winner;
  return { ...winner, record: { ...winner.record, lastSyncAt: loser.record.lastSyncAt } };
}

/** The newer `updatedAt` wins, and the stored record wins a tie. */
export function applyChange(
  account: MockAccount,
  change: Schemas['Change'],
): Schemas['PushResult'] {
  const stored = account.records.get(getChangeKey(change))?.change;
  if (!stored || change.record.updatedAt > stored.record.updatedAt) {
    const winner = stored ? keepImportTime(change, stored) : change;
    saveChange(account, winner);
    return winner === change ? { status: 'applied' } : { status: 'superseded', change: winner };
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
