import Calendar from 'lucide-react-native/icons/calendar';
import ListFilter from 'lucide-react-native/icons/list-filter';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ChipGroup, DateTimeInput, Row, Sheet } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDayAndMonth, formatUserName } from '@/i18n/format';
import { getToday } from '@/utils/dates';

import { AUDIT_ACTIONS } from '../auditActions';
import { ActorSearch } from './ActorSearch';

/** `onChange` receives the changed fields of `filter`. */
export function AuditFilters({ filter: { actor, action, fromDate, toDate }, onChange }) {
  const { t } = useTranslation('admin');

  function formatDateRange() {
    if (!fromDate) return toDate && t('audit.until', { to: formatDayAndMonth(toDate) });
    const from = formatDayAndMonth(fromDate);
    return toDate
      ? t('audit.range', { from, to: formatDayAndMonth(toDate) })
      : t('audit.since', { from });
  }

  return (
    <Row gap="sm" wrap>
      <FilterChip
        icon={User}
        title={t('audit.actor')}
        value={actor?.name}
        onClear={() => onChange({ actor: null })}
      >
        {(close) => (
          <ActorSearch
            onSelect={(user) => {
              onChange({ actor: { id: user.id, name: formatUserName(user) } });
              close();
            }}
          />
        )}
      </FilterChip>
      <FilterChip
        icon={ListFilter}
        title={t('audit.action')}
        value={action && t(`audit.actions.${action}`)}
        onClear={() => onChange({ action: null })}
      >
        {(close) => (
          <ChipGroup
            label={t('audit.action')}
            options={Object.keys(AUDIT_ACTIONS).map((value) => ({
              value,
              label: t(`audit.actions.${value}`),
            }))}
            value={action}
            onChange={(value) => {
              onChange({ action: value });
              close();
            }}
          />
        )}
      </FilterChip>
      <FilterChip
        icon={Calendar}
        title={t('audit.dates')}
        value={formatDateRange()}
        onClear={() => onChange({ fromDate: null, toDate: null })}
      >
        {(close) => (
          <>
            <DateTimeInput
              label={t('audit.fromDate')}
              value={fromDate}
              initialValue={toDate}
              maximumDate={toDate ?? getToday()}
              onChange={(date) => onChange({ fromDate: date })}
              isClearable
            />
            <DateTimeInput
              label={t('audit.toDate')}
              value={toDate}
              minimumDate={fromDate}
              maximumDate={getToday()}
              onChange={(date) => onChange({ toDate: date })}
              isClearable
            />
            <Button label={t('audit.showEntries')} onPress={close} />
          </>
        )}
      </FilterChip>
    </Row>
  );
}

/** A chip that shows a filter's `value` and opens `children(close)` in a sheet. */
function FilterChip({ icon, title, value, onClear, children }) {
  const { t } = useTranslation('admin');
  const sheet = useDisclosure();

  function clearFilter() {
    onClear();
    sheet.close();
  }

  return (
    <>
      <Chip icon={icon} label={value ?? title} isSelected={Boolean(value)} onPress={sheet.open} />
      <Sheet
        title={title}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={
          Boolean(value) && (
            <Button variant="neutral" label={t('audit.clearFilter')} onPress={clearFilter} />
          )
        }
      >
        {children(sheet.close)}
      </Sheet>
    </>
  );
}
