import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, getVisibleData, IconButton, Screen, UnsavedChangesGuard } from '@/components';
import { AllergyList } from '@/features/allergies/components/AllergyList';
import { FamilyHistoryList } from '@/features/familyHistory/components/FamilyHistoryList';
import { PatientFileList } from '@/features/files/components/PatientFileList';
import { useUploads } from '@/features/files/useUploads';
import { LabOrderList } from '@/features/labs/components/LabOrderList';
import { MedicationList } from '@/features/medications/components/MedicationList';
import { usePatientQuery } from '@/features/patients/api/patientQueries';
import { CompactProfileSwitcher } from '@/features/patients/components/ProfileSwitcher';
import { usePatientSubtitle } from '@/features/patients/usePatientSubtitle';
import { VitalOverview } from '@/features/vitals/components/VitalOverview';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ROUTES } from '@/navigation/routes';
import { useActivePatientId } from '@/services/activePatient';
import { spacing } from '@/theme';

import { CalculatorLink } from '../components/CalculatorLink';
import { useRecordEditor } from '../useRecordEditor';

const SECTIONS = ['vitals', 'medications', 'allergies', 'familyHistory', 'labs', 'files'];

/** Without a `patientId` param it is the Health tab, which follows the active profile. */
export function MedicalHistoryScreen({ navigation, route }) {
  const { t } = useTranslation('medicalHistory');
  const activePatientId = useActivePatientId();
  const { patientId = activePatientId, section = 'vitals' } = route.params ?? {};
  const isTab = route.name === ROUTES.MEDICAL_HISTORY;
  const patientQuery = usePatientQuery(patientId);
  const subtitle = usePatientSubtitle(patientId);
  const editor = useRecordEditor();
  const filePicker = useDisclosure();
  // Held here, so that an upload continues while another section shows.
  const uploader = useUploads();

  function addRecord() {
    if (section === 'medications') navigation.navigate(ROUTES.MEDICATION_EDITOR, { patientId });
    else if (section === 'labs') navigation.navigate(ROUTES.LAB_RESULT_EDITOR, { patientId });
    else if (section === 'files') filePicker.open();
    else editor.open();
  }

  const actions = (
    <>
      {isTab && <CompactProfileSwitcher />}
      {!patientQuery.error?.hasAccessEnded && (
        <IconButton icon={Plus} variant="primary" label={t(`add.${section}`)} onPress={addRecord} />
      )}
    </>
  );
  return (
    <Screen title={t('title')} subtitle={subtitle} action={actions} isScrollable={false}>
      <View style={styles.sectionBar}>
        <ChipGroup
          label={t('title')}
          options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
          isScrollable
        />
      </View>
      {section === 'vitals' && (
        <VitalOverview
          patientId={patientId}
          dob={getVisibleData(patientQuery)?.dob}
          editor={editor}
          footer={<CalculatorLink patientId={patientId} />}
        />
      )}
      {section === 'medications' && <MedicationList patientId={patientId} />}
      {section === 'allergies' && <AllergyList patientId={patientId} editor={editor} />}
      {section === 'familyHistory' && <FamilyHistoryList patientId={patientId} editor={editor} />}
      {section === 'labs' && <LabOrderList patientId={patientId} />}
      {section === 'files' && (
        <PatientFileList
          patientId={patientId}
          editor={editor}
          picker={filePicker}
          uploader={uploader}
        />
      )}
      {!isTab && <UnsavedChangesGuard hasUnsavedChanges={uploader.uploads.length > 0} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionBar: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
