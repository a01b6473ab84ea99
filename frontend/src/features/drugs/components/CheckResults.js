import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Chip,
  Divider,
  ListItem,
  QueryView,
  Row,
  SectionHeader,
  SkeletonList,
  Text,
} from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { joinList } from '@/i18n/format';

import { formatDrugPair, InteractionCard } from './InteractionCard';
import { useInteractionCheckQuery } from '../api/drugQueries';
import { capitalizeName } from '../drugNames';

const MAX_COLLAPSED_PAIR_COUNT = 3;

function UnknownDrugCard({ drug, onReplace }) {
  const { t } = useTranslation('drugs');
  const subtitle =
    drug.ingredients.length > 0
      ? t('checker.partlyChecked', { ingredients: joinList(drug.ingredients) })
      : t('checker.notChecked');
  return (
    <Card>
      <ListItem
        icon={CircleQuestionMark}
        tone="accent"
        title={t('checker.unknownDrug', { name: drug.name })}
        subtitle={subtitle}
        isFlush
      />
      {drug.suggestions.length > 0 && (
        <Row gap="sm" wrap>
          <Text variant="smallStrong">{t('checker.didYouMean')}</Text>
          {drug.suggestions.map(({ name }) => (
            <Chip
              key={name}
              label={capitalizeName(name)}
              onPress={() => onReplace(drug.name, capitalizeName(name))}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

function PairsWithoutDataCard({ pairs }) {
  const { t } = useTranslation('drugs');
  const fullList = useDisclosure();
  const visiblePairs = fullList.isOpen ? pairs : pairs.slice(0, MAX_COLLAPSED_PAIR_COUNT);
  return (
    <Card gap="sm">
      <ListItem
        icon={CircleQuestionMark}
        tone="neutral"
        title={t('checker.pairsWithoutData', { count: pairs.length })}
        subtitle={t('checker.noDataMeaning')}
        isFlush
      />
      <Divider />
      {visiblePairs.map(formatDrugPair).map((label) => (
        <Text key={label} variant="smallMedium">
          {label}
        </Text>
      ))}
      {visiblePairs.length < pairs.length && (
        <Button
          variant="link"
          size="small"
          label={t('common:actions.seeAll')}
          onPress={fullList.open}
        />
      )}
    </Card>
  );
}

export function CheckResults({ names, onReplace }) {
  const { t } = useTranslation('drugs');
  const query = useInteractionCheckQuery(names);
  return (
    <QueryView query={query} skeleton={<SkeletonList count={2} bodyHeight={64} />} isCompact>
      {({ interactions, duplicates, drugs, pairsWithoutData }) => (
        <>
          <SectionHeader
            title={
              interactions.length > 0
                ? t('checker.found', { count: interactions.length })
                : t('checker.results')
            }
          />
          {drugs
            .filter((drug) => !drug.isKnown)
            .map((drug) => (
              <UnknownDrugCard key={drug.name} drug={drug} onReplace={onReplace} />
            ))}
          {interactions.map((interaction, index) => (
            <InteractionCard key={index} interaction={interaction} />
          ))}
          {duplicates.map((duplicate, index) => (
            <Card key={index}>
              <ListItem
                icon={Copy}
                tone="warning"
                title={formatDrugPair(duplicate)}
                subtitle={t('checker.duplicate', { ingredient: duplicate.ingredient })}
                isFlush
              />
            </Card>
          ))}
          {pairsWithoutData.length > 0 && <PairsWithoutDataCard pairs={pairsWithoutData} />}
        </>
      )}
    </QueryView>
  );
}
