import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { ListCard, ListItem } from '@/components';
import { ROUTES } from '@/navigation/routes';

/** `actions` is the result of `getAvailableActions`. */
export function ManageActionsCard({ appointment, actions, onTransition }) {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { canReschedule, canMarkNoShow, canReport, canCancel } = actions;
  if (!(canReschedule || canMarkNoShow || canReport || canCancel)) return null;
  return (
    <ListCard>
      {canReschedule && (
        <ListItem
          icon={CalendarClock}
          tone="info"
          title={t('reschedule.title')}
          subtitle={t('reschedule.hint')}
          onPress={() => navigation.navigate(ROUTES.RESCHEDULE, { appointmentId: appointment.id })}
        />
      )}
      {canMarkNoShow && (
        <ListItem
          icon={UserX}
          tone="warning"
          title={t('no-show.action')}
          onPress={() => onTransition('no-show')}
        />
      )}
      {canReport && (
        <ListItem
          icon={Flag}
          tone="warning"
          title={t('report.action')}
          onPress={() => onTransition('report')}
        />
      )}
      {canCancel && (
        <ListItem
          icon={CalendarX}
          tone="danger"
          title={t('cancel.confirm')}
          onPress={() => onTransition('cancel')}
        />
      )}
    </ListCard>
  );
}
