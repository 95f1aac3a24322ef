import { z } from 'zod';

import type { SqlConnection } from '../adapters/sqlite/types';
import { planKeySchema, weeklyReportSchema } from '../domain/records';

/** What belongs to this phone and is never synced. Each key has a default, so new keys need no migration. */
const deviceStateSchema = z.object({
  /** The account that the stored records belong to; null until the first sign-in. */
  ownerUserId: z.string().nullable().default(null),
  syncCursor: z.number().default(0),
  /** The store's last answer, which keeps Pro unlocked while the store is unreachable. */
  storeEntitlement: z
    .object({ plan: planKeySchema, expiresAt: z.string(), receipt: z.string() })
    .nullable()
    .default(null),
  /** The last receipt that the server answered. From then on its Entitlement decides. */
  submittedReceipt: z
    .object({ receipt: z.string(), isRejected: z.boolean() })
    .nullable()
    .default(null),
  /** Set by a purchase or a restore, until the server answers: only those move a subscription. */
  shouldTransferReceipt: z.boolean().default(false),
  healthStatus: z.enum(['off', 'connected', 'denied', 'unavailable', 'error']).default('off'),
  healthChangeToken: z.string().nullable().default(null),
  healthReadAt: z.string().nullable().default(null),
  weeklyReports: z.array(weeklyReportSchema).default([]),
  dismissedNoticeIds: z.array(z.string()).default([]),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;

export const DEFAULT_DEVICE_STATE: DeviceState = deviceStateSchema.parse({});

export async function readDeviceState(connection: SqlConnection): Promise<DeviceState> {
  const rows = await connection.getAllAsync<{ key: string; value: string }>(
    'SELECT key, value FROM device_state',
    [],
  );
  return deviceStateSchema.parse(
    Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.value)])),
  );
}

export async function writeDeviceState(
  connection: SqlConnection,
  values: Partial<DeviceState>,
): Promise<void> {
  const rows = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  await connection.runAsync(
    `INSERT OR REPLACE INTO device_state (key, value)
     SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}
