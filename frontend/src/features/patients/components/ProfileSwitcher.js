import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Icon, Text, Touchable } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { selectActivePatient, useActivePatientId } from '@/services/activePatient';
import { useCurrentUser } from '@/services/currentUser';
import { MAX_HEADER_FONT_SCALE, spacing } from '@/theme';

import { PatientPickerSheet } from './PatientPickerSheet';
import { usePatientsQuery } from '../api/patientQueries';

// At the title's size, a longer name breaks inside a word on a narrow phone.
const MAX_TITLE_NAME_LENGTH = 11;

/** `children(name)` draws the button for the active patient's name. */
function SwitcherButton({ style, children }) {
  const { t } = useTranslation('patients');
  const user = useCurrentUser();
  const patientId = useActivePatientId();
  const sheet = useDisclosure();
  const { data } = usePatientsQuery();
  const { name } = data?.items.find((patient) => patient.id === patientId) ?? user;
  return (
    <>
      <Touchable
        aria-label={t('switcher.label', { name })}
        hitSlop={spacing.sm}
        onPress={sheet.open}
        style={[styles.button, style]}
      >
        {children(name)}
      </Touchable>
      <PatientPickerSheet
        isOpen={sheet.isOpen}
        title={t('switcher.title')}
        value={patientId}
        onChange={selectActivePatient}
        onClose={sheet.close}
      />
    </>
  );
}

/** The active patient's name on a hero. */
export function ProfileSwitcher() {
  return (
    <SwitcherButton style={styles.heroButton}>
      {(name) => (
        <>
          <Text
            variant={name.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'}
            color="onHero"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {name}
          </Text>
          <Icon icon={ChevronDown} color="onHero" />
        </>
      )}
    </SwitcherButton>
  );
}

/** The active patient's avatar, for the action of a plain header. A doctor has no profiles. */
export function CompactProfileSwitcher() {
  if (useCurrentUser().role !== 'patient') return null;
  return (
    <SwitcherButton>
      {(name) => (
        <>
          <Avatar name={name} size={40} />
          <Icon icon={ChevronDown} size={16} color="secondary" />
        </>
      )}
    </SwitcherButton>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  heroButton: { alignSelf: 'flex-start', maxWidth: '100%', gap: spacing.sm },
});
