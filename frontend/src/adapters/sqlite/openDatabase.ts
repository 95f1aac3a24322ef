import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './types';

export function openDatabase(): Promise<SqlConnection> {
  return openDatabaseAsync('twelve-out.db');
}
