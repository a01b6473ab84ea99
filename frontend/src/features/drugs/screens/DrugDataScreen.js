import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Card,
  IconButton,
  ListItem,
  QueryList,
  Row,
  Screen,
  SearchInput,
  SegmentedControl,
  Stack,
  Text,
} from '@/components';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { ROUTES } from '@/navigation/routes';

import { useDrugDataSearchQuery } from '../api/drugQueries';
import { SeverityBadge } from '../components/SeverityBadge';
import { capitalizeName } from '../drugNames';

const KINDS = {
  rule: {
    Summary: RuleSummary,
    editorRoute: ROUTES.ADMIN_INTERACTION_RULE_EDITOR,
    idParam: 'ruleId',
  },
  brand: { Summary: BrandSummary, editorRoute: ROUTES.ADMIN_DRUG_BRAND_EDITOR, idParam: 'brandId' },
};

function OriginBadge({ entry }) {
  const { t } = useTranslation('drugs');
  if (entry.isDisabled) return <Badge label={t('admin.disabled')} />;
  return (
    entry.origin !== 'shipped' && <Badge tone="accent" label={t(`admin.origins.${entry.origin}`)} />
  );
}

function RuleSummary({ entry }) {
  const { t } = useTranslation('drugs');
  return (
    <>
      <Row gap="sm" wrap>
        <SeverityBadge severity={entry.severity} />
        <OriginBadge entry={entry} />
      </Row>
      <Stack gap="none">
        <Text variant="bodyStrong">{capitalizeName(entry.drugsA.join(', '))}</Text>
        <Text variant="smallMedium">
          {t('admin.rule.withDrugs', { drugs: entry.drugsB.join(', ') })}
        </Text>
      </Stack>
      <Text variant="small" color="secondary">
        {entry.note}
      </Text>
    </>
  );
}

function BrandSummary({ entry }) {
  return (
    <ListItem
      icon={Pill}
      title={entry.name}
      subtitle={entry.ingredients.join(' + ')}
      trailing={<OriginBadge entry={entry} />}
      isFlush
    />
  );
}

export function DrugDataScreen({ navigation }) {
  const { t } = useTranslation('drugs');
  const [kind, setKind] = useState('rule');
  const [searchText, setSearchText] = useState('');
  const query = useDrugDataSearchQuery(kind, useDebouncedValue(searchText.trim()));
  const { Summary, editorRoute, idParam } = KINDS[kind];
  const openEditor = (id) => navigation.navigate(editorRoute, { [idParam]: id });

  const header = (
    <>
      <SegmentedControl
        label={t('admin.title')}
        options={Object.keys(KINDS).map((value) => ({ value, label: t(`admin.${value}.tab`) }))}
        value={kind}
        onChange={setKind}
      />
      <SearchInput
        placeholder={t(`admin.${kind}.search`)}
        value={searchText}
        onChangeText={setSearchText}
      />
    </>
  );
  return (
    <Screen
      title={t('admin.title')}
      isScrollable={false}
      action={
        <IconButton
          icon={ShieldAlert}
          label={t('checker.title')}
          onPress={() => navigation.navigate(ROUTES.INTERACTION_CHECKER)}
        />
      }
      footer={
        <Button size="large" icon={Plus} label={t(`admin.${kind}.add`)} onPress={openEditor} />
      }
    >
      <QueryList
        query={query}
        header={header}
        renderItem={(entry) => (
          <Card gap="sm" onPress={() => openEditor(entry.id)}>
            <Summary entry={entry} />
          </Card>
        )}
        emptyState={{
          icon: SearchX,
          title: t('admin.noMatch'),
          message: t(`admin.${kind}.noMatchMessage`),
        }}
      />
    </Screen>
  );
}
