import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Notice, Row, Text } from '@/components';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { assessBmi, calculateNormalWeightRange } from '../bmi';
import { BmiScale } from './BmiScale';

/** `measurements` is null until there is something to calculate. */
export function BmiResultCard({ measurements, isAdult, childId }) {
  const { t } = useTranslation('calculators');
  const result = measurements && assessBmi(measurements);
  return (
    <Card>
      <Row accessible aria-live="polite" gap="sm" justify="space-between" wrap>
        <Row gap="sm" align="baseline">
          <Text variant="smallStrong" color="secondary">
            {t('bmi')}
          </Text>
          <Text variant="display" color={result ? 'text' : 'secondary'}>
            {result ? result.bmi.toFixed(1) : '–'}
          </Text>
        </Row>
        {result?.category && (
          <Badge tone={result.category.tone} label={t(`categories.${result.category.name}.name`)} />
        )}
      </Row>
      {isAdult ? (
        <>
          <BmiScale result={result} />
          <Text variant="small">
            {result
              ? t('normalWeight', calculateNormalWeightRange(measurements.heightCm))
              : t('prompt')}
          </Text>
          <Text variant="caption" color="secondary">
            {t('disclaimer')}
          </Text>
        </>
      ) : (
        <ChildNotice childId={childId} />
      )}
    </Card>
  );
}

function ChildNotice({ childId }) {
  const { t } = useTranslation('calculators');
  const navigation = useNavigation();
  const canOpenGrowth = useCurrentUser().role === 'patient' || Boolean(childId);
  const action = {
    label: t('openGrowth'),
    onPress: () => navigation.navigate(ROUTES.CHILD_GROWTH, { patientId: childId }),
  };
  return <Notice message={t('childNotice')} action={canOpenGrowth && action} />;
}
