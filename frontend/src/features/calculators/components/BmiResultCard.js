import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Notice, Row, Text, useIosAnnouncement } from '@/components';
import { joinDetails } from '@/i18n/format';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { assessBmi, calculateNormalWeightRange } from '../bmi';
import { BmiScale } from './BmiScale';

/** `measurements` is null until there is something to calculate. */
export function BmiResultCard({ measurements, isAdult, childId }) {
  const { t } = useTranslation('calculators');
  const result = measurements && assessBmi(measurements);
  const bmiText = result?.bmi.toFixed(1);
  const categoryName = result?.category && t(`categories.${result.category.name}.name`);
  useIosAnnouncement(result && joinDetails(t('bmi'), bmiText, categoryName));
  return (
    <Card>
      <Row accessible aria-live="polite" gap="sm" justify="space-between" wrap>
        <Row gap="sm" align="baseline">
          <Text variant="smallStrong" color="secondary">
            {t('bmi')}
          </Text>
          <Text variant="display" color={result ? 'text' : 'secondary'}>
            {bmiText ?? '–'}
          </Text>
        </Row>
        {result?.category && <Badge tone={result.category.tone} label={categoryName} />}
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
