import { useCurrentUser } from '@/services/currentUser';

/** The patient's account edits any record, and a doctor only those that they entered. */
export function useCanEditRecord(authorId) {
  const user = useCurrentUser();
  return user.role === 'patient' || authorId === user.id;
}
