import { useState } from 'react';

import { useCurrentUser } from '@/services/currentUser';

import { useAppVersionQuery } from '../api/appVersionQueries';
import { UpdateRequiredScreen } from '../screens/UpdateRequiredScreen';
import { getInstalledVersion, getUpdateStatus } from '../updateStatus';

/** An admin can continue past the gate: otherwise nobody could correct a mistyped minimum. */
export function UpdateGate({ children }) {
  const { data: published } = useAppVersionQuery();
  const isAdmin = useCurrentUser()?.role === 'admin';
  const [hasContinued, setHasContinued] = useState(false);
  const isRequired = getUpdateStatus(getInstalledVersion(), published) === 'required';
  if (!isRequired || (isAdmin && hasContinued)) return children;

  return (
    <UpdateRequiredScreen
      published={published}
      onContinue={isAdmin ? () => setHasContinued(true) : undefined}
    />
  );
}
