import { useEffect } from 'react';

import { usePreferences } from '@/services/preferences';
import { updateSessionUser, useSession } from '@/services/session';

import { useCurrentUserQuery, useUpdateCurrentUserMutation } from '../api/authQueries';

/** Keeps the session's user current, and tells the server the language for notifications. */
export function CurrentUserSync() {
  const { data: user, isFetchedAfterMount } = useCurrentUserQuery();
  const { mutate: updateUser } = useUpdateCurrentUserMutation({ hasInlineError: true });
  const language = usePreferences((preferences) => preferences.language);

  // A cached reply can be older than the session's own copy.
  useEffect(() => {
    if (user && isFetchedAfterMount) updateSessionUser(user);
  }, [user, isFetchedAfterMount]);

  // Not on a change of the user: two phones in different languages would overwrite each other.
  useEffect(() => {
    if (useSession.getState().user?.language !== language) updateUser({ language });
  }, [language, updateUser]);

  return null;
}
