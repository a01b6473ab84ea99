import { installAdapters } from './adapters';
import { loadPreferences } from './preferences';
import { restoreSession, useSession } from './session';

const backgroundJobs = new Set();

/**
 * Registers work for the periodic task that the OS runs while the app is closed.
 * @param {(user: import('./apiTypes').User) => Promise<unknown>} runJob
 */
export function registerBackgroundJob(runJob) {
  backgroundJobs.add(runJob);
}

/** Resolves to whether every job succeeded. */
export async function runBackgroundJobs(adapters) {
  installAdapters(adapters);
  if (!useSession.getState().user) await Promise.all([restoreSession(), loadPreferences()]);
  const { user } = useSession.getState();
  if (!user) return true;
  const results = await Promise.allSettled([...backgroundJobs].map(async (runJob) => runJob(user)));
  return results.every(({ status }) => status === 'fulfilled');
}
