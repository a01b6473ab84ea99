import { createContext, use } from 'react';

export const CurrentUserContext = createContext(null);

/**
 * Never null on a signed-in screen: the navigator changes its screens in the same render.
 * @returns {import('./apiTypes').User}
 */
export function useCurrentUser() {
  return use(CurrentUserContext);
}
