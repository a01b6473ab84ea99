import ScrollText from 'lucide-react-native/icons/scroll-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { QueryList, Screen } from '@/components';

import { useAuditEntriesQuery } from '../api/auditQueries';
import { AuditEntryCard } from '../components/AuditEntryCard';
import { AuditFilters } from '../components/AuditFilters';

const NO_FILTER = { actor: null, action: null, fromDate: null, toDate: null };

/** The filter is the route's params, so that a user's page can open the log for that user. */
export function AuditLogScreen({ navigation, route }) {
  const { t } = useTranslation('admin');
  const filter = { ...NO_FILTER, ...route.params };
  const { actor, action, fromDate, toDate } = filter;
  const query = useAuditEntriesQuery({ actorId: actor?.id, action, fromDate, toDate });
  const emptyState = Object.values(filter).some(Boolean)
    ? {
        icon: SearchX,
        title: t('audit.noMatch'),
        message: t('audit.noMatchMessage'),
        action: { label: t('audit.clearFilters'), onPress: () => navigation.setParams(NO_FILTER) },
      }
    : { icon: ScrollText, title: t('audit.empty'), message: t('audit.emptyMessage') };

  return (
    <Screen title={t('audit.title')} isScrollable={false}>
      <QueryList
        query={query}
        header={<AuditFilters filter={filter} onChange={navigation.setParams} />}
        renderItem={(entry) => <AuditEntryCard entry={entry} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
