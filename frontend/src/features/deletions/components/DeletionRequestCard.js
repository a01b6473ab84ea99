import Clock from 'lucide-react-native/icons/clock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Button, Card, DetailRow, ListItem, Notice, Row } from '@/components';
import { formatDate, joinList } from '@/i18n/format';
import { toPakistanDate } from '@/utils/dates';

import { formatDueDate, getDueDateTone } from '../dueDates';

const OPEN_COUNT_FIELDS = ['openAppointmentCount', 'openOrderCount', 'openPaymentCount'];

/** @param {{ request: import('@/services/apiTypes').QueuedDeletionRequest }} props */
export function DeletionRequestCard({ request, onSelectAction }) {
  const { t } = useTranslation('deletions');
  const openItems = OPEN_COUNT_FIELDS.filter((field) => request[field] > 0).map((field) =>
    t(`queue.${field}`, { count: request[field] }),
  );
  return (
    <Card role="group" aria-label={request.name}>
      <ListItem
        isFlush
        leading={<Avatar name={request.name} />}
        title={request.name}
        subtitle={t(`common:roles.${request.role}`)}
      />
      <Row>
        <Badge
          icon={Clock}
          tone={getDueDateTone(request.dueAt)}
          label={formatDueDate(request.dueAt)}
        />
      </Row>
      <DetailRow label={t('common:fields.email')} value={request.email} />
      <DetailRow
        label={t('queue.requested')}
        value={formatDate(toPakistanDate(request.requestedAt))}
      />
      <DetailRow label={t('queue.due')} value={formatDate(toPakistanDate(request.dueAt))} />
      {openItems.length > 0 ? (
        <Notice tone="warning" title={t('queue.unsettled')} message={joinList(openItems)} />
      ) : (
        <Button
          variant="danger"
          icon={Trash2}
          label={t('complete.action')}
          onPress={() => onSelectAction('complete')}
        />
      )}
      {request.openAppointmentCount + request.openOrderCount > 0 && (
        <Button
          variant="tonal"
          label={t('settle.action')}
          onPress={() => onSelectAction('settle')}
        />
      )}
    </Card>
  );
}
