import { getChanges } from 'react-native-health-connect';
import { z } from 'zod';

import type { Workout } from '../../domain/healthImport';

/** Health Connect's token expires after 30 days, so the app's also lists the last read's workouts. */
const changeTokenSchema = z.object({
  changesToken: z.string(),
  workouts: z.array(z.object({ externalId: z.string(), startedAt: z.coerce.date() })),
});

type KnownWorkout = Pick<Workout, 'externalId' | 'startedAt'>;

interface ChangeLog {
  deletedIds: string[];
  nextToken: string;
}

/** Without a `changesToken`, or with an expired one, this only starts a new log. */
async function readChangeLog(changesToken?: string): Promise<ChangeLog> {
  const page = await getChanges({ recordTypes: ['ExerciseSession'], changesToken });
  if (page.changesTokenExpired) return readChangeLog();
  const deletedIds = page.deletionChanges.map((change) => change.recordId);
  if (!page.hasMore) return { deletedIds, nextToken: page.nextChangesToken };
  const rest = await readChangeLog(page.nextChangesToken);
  return { ...rest, deletedIds: [...deletedIds, ...rest.deletedIds] };
}

/** Absence proves a deletion only where an earlier workout shows that the time was readable. */
function findMissingIds(previousWorkouts: KnownWorkout[], workouts: KnownWorkout[]): string[] {
  return previousWorkouts
    .filter(
      (previous) =>
        !workouts.some((workout) => workout.externalId === previous.externalId) &&
        workouts.some((workout) => workout.startedAt <= previous.startedAt),
    )
    .map((previous) => previous.externalId);
}

/** Returns the deletions since `changeToken`, given the `workouts` that the store holds now. */
export async function readDeletions(
  changeToken: string | null,
  workouts: Workout[],
): Promise<{ deletedExternalIds: string[]; changeToken: string }> {
  const previous = changeToken ? changeTokenSchema.parse(JSON.parse(changeToken)) : undefined;
  const { deletedIds, nextToken } = await readChangeLog(previous?.changesToken);
  const missingIds = findMissingIds(previous?.workouts ?? [], workouts);
  return {
    deletedExternalIds: [...new Set([...deletedIds, ...missingIds])],
    changeToken: JSON.stringify({
      changesToken: nextToken,
      workouts: workouts.map(({ externalId, startedAt }) => ({ externalId, startedAt })),
    }),
  };
}
