import { formatRelation } from '@/features/familyHistory/familyHistoryForm';
import { formatLabValue } from '@/features/labs/labText';
import {
  formatCourseDates,
  formatDoseSchedule,
  formatMedicationName,
} from '@/features/medications/medicationText';
import { formatAgeAndSex } from '@/features/patients/formatPatient';
import { formatVital, getVitalNameKey } from '@/features/vitals/vitalTypes';
import { i18n } from '@/i18n';
import { formatDate, joinDetails } from '@/i18n/format';
import { toPakistanDate } from '@/utils/dates';

export function formatPatientDetails(patient) {
  return joinDetails(
    formatAgeAndSex(patient),
    i18n.t('settings:summary.born', { date: formatDate(patient.dob) }),
    patient.bloodGroup && i18n.t('settings:summary.bloodGroup', { bloodGroup: patient.bloodGroup }),
  );
}

/**
 * What the screen and the PDF both show.
 * @returns {{ name: string, title: string, emptyText: string, rows: { id: string, title: string, lines: string[] }[] }[]}
 */
export function buildSummarySections(record) {
  const { items: allergies, hasNoKnownAllergies } = record.allergySummary;
  return [
    buildSection(
      'allergies',
      allergies,
      describeAllergy,
      hasNoKnownAllergies ? 'noKnownAllergies' : undefined,
    ),
    buildSection('medications', record.medications, describeMedication),
    buildSection('vitals', record.vitals, describeVital),
    buildSection('labOrders', record.labOrders, describeLabOrder),
    buildSection('familyHistory', record.familyHistory, describeFamilyHistory),
  ];
}

/** `describeItem` returns a row's title, followed by its lines. */
function buildSection(name, items, describeItem, emptyTextKey = 'notRecorded') {
  return {
    name,
    title: i18n.t(`settings:summary.sections.${name}`),
    emptyText: i18n.t(`settings:summary.${emptyTextKey}`),
    rows: items.map((item) => {
      const [title, ...lines] = describeItem(item);
      return { id: item.id, title, lines: lines.filter(Boolean) };
    }),
  };
}

function describeAllergy({ substance, severity, reaction }) {
  return [substance, joinDetails(i18n.t(`allergies:severities.${severity}`), reaction)];
}

function describeMedication(medication) {
  return [
    formatMedicationName(medication),
    formatDoseSchedule(medication),
    medication.directions,
    formatCourseDates(medication),
  ];
}

function describeVital(vital) {
  return [
    i18n.t(getVitalNameKey(vital)),
    joinDetails(formatVital(vital), formatDate(toPakistanDate(vital.takenAt))),
  ];
}

function describeLabOrder({ testName, testedOn, resultValues, fileIds }) {
  return [
    testName,
    testedOn && formatDate(testedOn),
    ...resultValues.map(describeLabValue),
    fileIds.length > 0 && i18n.t('settings:summary.attachedReport'),
  ];
}

function describeLabValue({ name, value, unit, flag }) {
  const isOutOfRange = flag === 'low' || flag === 'high';
  return joinDetails(
    `${name}: ${formatLabValue({ value, unit })}`,
    isOutOfRange && i18n.t(`settings:summary.flags.${flag}`),
  );
}

function describeFamilyHistory({ condition, relation }) {
  return [condition, formatRelation(relation)];
}
