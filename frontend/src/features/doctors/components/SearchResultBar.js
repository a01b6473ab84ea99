import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Star from 'lucide-react-native/icons/star';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { Icon, ListItem, LiveText, Row, Sheet, Stack, Text, Touchable } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { i18n } from '@/i18n';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { formatCity } from '../labels';

// The server stops counting here.
const MAX_TOTAL_COUNT = 100;
const SORT_ICONS = { rating: Star, fee: Wallet, experience: GraduationCap };

/** A search by name has no `totalCount` when it has a second page. */
function formatResultCount({ items, totalCount }, hasNextPage, city) {
  const count = totalCount ?? items.length;
  const isMinimum = totalCount === undefined ? hasNextPage : totalCount >= MAX_TOTAL_COUNT;
  const doctors = isMinimum
    ? i18n.t('doctors:search.countAtLeast', { minimum: count })
    : i18n.t('doctors:search.count', { count });
  return city ? i18n.t('doctors:search.countInCity', { doctors, city: formatCity(city) }) : doctors;
}

export function SearchResultBar({ search, city, sort, onSortChange }) {
  const { t } = useTranslation('doctors');
  const styles = useStyles();
  const sheet = useDisclosure();
  const sortLabel = t(`sort.${sort}`);

  function selectSort(value) {
    onSortChange(value);
    sheet.close();
  }

  return (
    <>
      <Row gap="xs" justify="space-between" wrap style={styles.bar}>
        <LiveText variant="small" color="secondary">
          {search.data ? formatResultCount(search.data, search.hasNextPage, city) : ''}
        </LiveText>
        <Touchable aria-label={`${t('sort.title')}, ${sortLabel}`} onPress={() => sheet.open()}>
          <Row gap="xs" style={styles.sortButton}>
            <Text variant="smallStrong" color="primary">
              {sortLabel}
            </Text>
            <Icon icon={ChevronDown} size={18} color="primary" />
          </Row>
        </Touchable>
      </Row>
      <Sheet title={t('sort.title')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <Stack gap="none" role="radiogroup" aria-label={t('sort.title')}>
          {Object.entries(SORT_ICONS).map(([value, icon]) => (
            <ListItem
              key={value}
              role="radio"
              aria-checked={value === sort}
              icon={icon}
              tone={value === sort ? 'primary' : 'neutral'}
              title={t(`sort.${value}`)}
              trailing={value === sort && <Icon icon={Check} color="primary" />}
              onPress={() => selectSort(value)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  bar: { marginVertical: isLargeText ? -spacing.xs : -spacing.md },
  sortButton: { minHeight: MIN_TOUCH_SIZE },
}));
