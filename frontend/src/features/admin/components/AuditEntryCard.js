import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { Badge, Card, IconCircle, Row, Stack, Text } from '@/components';
import { formatDateTime, formatUserName, joinDetails } from '@/i18n/format';

import { AUDIT_ACTIONS } from '../auditActions';

const DENIED_ICON_PROPS = { icon: ShieldAlert, tone: 'danger' };

/** @param {{ entry: import('@/services/apiTypes').AuditEntry }} props */
export function AuditEntryCard({ entry }) {
  const { t } = useTranslation('admin');
  const actorName =
    entry.actorName && entry.actorStatus !== 'deleted'
      ? formatUserName({ name: entry.actorName, role: entry.actorRole })
      : t('common:deletedUser');
  return (
    <Card accessible>
      <Row align="flex-start">
        <IconCircle {...(entry.isDenied ? DENIED_ICON_PROPS : AUDIT_ACTIONS[entry.action])} />
        <Stack gap="xs" fill>
          <Row gap="sm" justify="space-between" wrap>
            <Text variant="bodyStrong">{actorName}</Text>
            {entry.isDenied && <Badge tone="danger" label={t('audit.denied')} />}
          </Row>
          <Text variant="small">
            {joinDetails(
              t(`audit.actions.${entry.action}`),
              t(`audit.targets.${entry.targetType}`),
              entry.targetName,
            )}
          </Text>
          {Boolean(entry.reason) && (
            <Text variant="small" color="secondary">
              {t('audit.reason', { reason: entry.reason })}
            </Text>
          )}
          <Text variant="caption" color="secondary">
            {joinDetails(
              formatDateTime(entry.at),
              entry.actorRole && t(`common:roles.${entry.actorRole}`),
            )}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
