import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Chip, Icon, ListItem, QueryView, Row, Sheet, Stack, TextField } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';

import { useDrugClassesQuery } from '../api/drugQueries';
import { capitalizeName, parseDrugNames } from '../drugNames';

function ClassList({ onSelect }) {
  return (
    <QueryView query={useDrugClassesQuery()} isCompact>
      {({ items }) =>
        items.map(({ name, ingredients }) => (
          <ListItem
            key={name}
            title={capitalizeName(name)}
            subtitle={ingredients.join(', ')}
            trailing={<Icon icon={Plus} color="primary" />}
            onPress={() => onSelect(name)}
          />
        ))
      }
    </QueryView>
  );
}

/** One side of a rule: ingredients and classes, separated by commas. */
export function RuleSideField({ form, name, label }) {
  const { t } = useTranslation('drugs');
  const sheet = useDisclosure();

  function addClass(className) {
    const terms = parseDrugNames(`${form.getValues(name)}, ${className}`);
    form.setValue(name, terms.join(', '), { shouldDirty: true, shouldValidate: true });
    sheet.close();
  }

  return (
    <Stack gap="sm">
      <TextField
        form={form}
        name={name}
        label={label}
        placeholder={t('admin.rule.sidePlaceholder')}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
      <Row>
        <Chip
          icon={Plus}
          label={t('admin.rule.addClass')}
          aria-label={`${label}: ${t('admin.rule.addClass')}`}
          onPress={sheet.open}
        />
      </Row>
      <Sheet title={t('admin.rule.addClass')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <Stack gap="none">
          <ClassList onSelect={addClass} />
        </Stack>
      </Sheet>
    </Stack>
  );
}
