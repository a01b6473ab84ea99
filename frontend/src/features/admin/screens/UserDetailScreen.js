import Ban from 'lucide-react-native/icons/ban';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, getVisibleData, QueryView, Screen, SkeletonList } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useCurrentUser } from '@/services/currentUser';
import { showToast } from '@/services/toasts';

import { useChangeUserStatusMutation, useUserDetailQuery } from '../api/userQueries';
import { ReasonSheet } from '../components/ReasonSheet';
import { UserDetails } from '../components/UserDetails';

const BUTTON_PROPS_BY_ACTION = {
  suspend: { icon: Ban, variant: 'danger' },
  restore: { icon: RotateCcw, variant: 'primary' },
};

export function UserDetailScreen({ route }) {
  const { t } = useTranslation('admin');
  const { userId } = route.params;
  const isOwnAccount = useCurrentUser().id === userId;
  const query = useUserDetailQuery(userId);
  const changeStatus = useChangeUserStatusMutation(userId);
  const sheet = useDisclosure();
  // Fixed when the sheet opens, so that another admin's change cannot reverse its meaning.
  const [action, setAction] = useState('suspend');
  const user = getVisibleData(query);
  const availableAction = user?.status === 'suspended' ? 'restore' : 'suspend';

  function openSheet() {
    setAction(availableAction);
    sheet.open();
  }

  async function submitReason(reason) {
    await changeStatus.mutateAsync({ action, reason });
    showToast(t(`${action}.done`));
  }

  const actionButton = (
    <Button
      size="large"
      label={t(`${availableAction}.action`)}
      onPress={openSheet}
      {...BUTTON_PROPS_BY_ACTION[availableAction]}
    />
  );
  return (
    <Screen
      title={t('users.account')}
      onRefresh={query.refetch}
      footer={user && !isOwnAccount && actionButton}
    >
      <QueryView query={query} skeleton={<SkeletonList count={1} bodyHeight={200} />}>
        {() => <UserDetails user={user} />}
      </QueryView>
      <ReasonSheet
        isOpen={sheet.isOpen}
        title={t(`${action}.title`)}
        message={t(`${action}.message`)}
        confirmLabel={t(`${action}.confirm`)}
        isDestructive={action === 'suspend'}
        onSubmit={submitReason}
        onClose={sheet.close}
      />
    </Screen>
  );
}
