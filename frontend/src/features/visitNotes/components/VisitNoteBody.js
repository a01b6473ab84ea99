import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { Notice, Stack, Text } from '@/components';
import { formatDate, joinDetails } from '@/i18n/format';

const TEXT_FIELDS = ['complaint', 'diagnosis', 'advice'];

/** @param {{ note: import('@/services/apiTypes').VisitNote }} props */
export function VisitNoteBody({ note }) {
  const { t } = useTranslation('visitNotes');
  return (
    <>
      {TEXT_FIELDS.filter((field) => note[field]).map((field) => (
        <Stack key={field} gap="none">
          <Text variant="captionStrong" color="secondary">
            {t(`fields.${field}`)}
          </Text>
          <Text>{note[field]}</Text>
        </Stack>
      ))}
      {Boolean(note.followUpDate) && (
        <Notice
          tone="primary"
          icon={CalendarClock}
          message={joinDetails(t('fields.followUpDate'), formatDate(note.followUpDate))}
        />
      )}
    </>
  );
}
