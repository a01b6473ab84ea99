import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, QueryView, Row, SkeletonList, Stack, Text } from '@/components';
import { useCurrentUser } from '@/services/currentUser';
import { showToast } from '@/services/toasts';

import { Stars, StarPicker } from './Stars';
import { useCreateRatingMutation, useRatingQuery } from '../api/ratingQueries';

/** Shows nothing unless the user is the patient of a completed appointment. */
export function RatingCard({ appointment }) {
  const { role } = useCurrentUser();
  if (role !== 'patient' || appointment.status !== 'completed') return null;
  return <AppointmentRating appointmentId={appointment.id} />;
}

function AppointmentRating({ appointmentId }) {
  const { t } = useTranslation('ratings');
  const query = useRatingQuery(appointmentId);
  return (
    <QueryView query={query} skeleton={<SkeletonList count={1} />} isCompact>
      {({ stars }) =>
        stars === null ? (
          <RatingForm appointmentId={appointmentId} />
        ) : (
          <Card>
            <Row justify="space-between" wrap>
              <Text variant="bodyStrong">{t('yourRating')}</Text>
              <Stars value={stars} />
            </Row>
          </Card>
        )
      }
    </QueryView>
  );
}

function RatingForm({ appointmentId }) {
  const { t } = useTranslation('ratings');
  const createRating = useCreateRatingMutation(appointmentId);
  const [stars, setStars] = useState(0);
  return (
    <Card gap="sm">
      <Stack gap="none">
        <Text role="heading" variant="bodyStrong" isCentered>
          {t('question')}
        </Text>
        <Text variant="small" color="secondary" isCentered>
          {t('hint')}
        </Text>
      </Stack>
      <StarPicker label={t('question')} value={stars} onChange={setStars} />
      {stars > 0 && (
        <Button
          variant="tonal"
          label={t('send')}
          isLoading={createRating.isPending}
          onPress={() => createRating.mutate(stars, { onSuccess: () => showToast(t('sent')) })}
        />
      )}
    </Card>
  );
}
