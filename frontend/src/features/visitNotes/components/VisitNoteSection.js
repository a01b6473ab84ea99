import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { Card, ListCard, ListItem, QueryView, SectionHeader, SkeletonList } from '@/components';
import { ROUTES } from '@/navigation/routes';
import { useCurrentUser } from '@/services/currentUser';

import { VisitNoteBody } from './VisitNoteBody';
import { useVisitNoteQuery } from '../api/visitNoteQueries';

const STATUSES_WITH_NOTE = ['confirmed', 'completed'];

function DoctorNote({ appointment, note }) {
  const { t } = useTranslation('visitNotes');
  const navigation = useNavigation();
  const openEditor = () =>
    navigation.navigate(ROUTES.VISIT_NOTE_EDITOR, { appointmentId: appointment.id });
  return (
    <>
      <SectionHeader
        title={t('title')}
        action={note && { label: t('edit'), onPress: openEditor }}
      />
      {note ? (
        <Card>
          <VisitNoteBody note={note} />
        </Card>
      ) : (
        <ListCard>
          <ListItem
            icon={NotebookPen}
            title={t('write')}
            subtitle={t('writeHint')}
            onPress={openEditor}
          />
        </ListCard>
      )}
    </>
  );
}

function PatientNote({ note }) {
  const { t } = useTranslation('visitNotes');
  return (
    <>
      <SectionHeader title={t('summaryTitle')} />
      <Card>
        {note ? (
          <VisitNoteBody note={note} />
        ) : (
          <ListItem
            icon={NotebookPen}
            tone="neutral"
            title={t('empty.title')}
            subtitle={t('empty.message')}
            isFlush
          />
        )}
      </Card>
    </>
  );
}

function NoteQueryView({ appointment }) {
  const query = useVisitNoteQuery(appointment.id);
  const isDoctor = useCurrentUser().role === 'doctor';
  const Note = isDoctor ? DoctorNote : PatientNote;
  // A patient rarely has a note before the visit ends, so no space is reserved for one.
  if (!isDoctor && appointment.status !== 'completed' && !query.data?.note) return null;
  return (
    <QueryView query={query} skeleton={<SkeletonList count={1} />} isCompact>
      {({ note }) => <Note appointment={appointment} note={note} />}
    </QueryView>
  );
}

/** An appointment's note: the doctor writes it, and the patient reads it as the summary. */
export function VisitNoteSection({ appointment }) {
  return (
    STATUSES_WITH_NOTE.includes(appointment.status) && <NoteQueryView appointment={appointment} />
  );
}
