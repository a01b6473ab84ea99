/**
 * Everything entered in the wizard, as JSON. A section is one of the lists of `POST /patients`.
 * Its `entries` are the added records, each with the form `values` that produced it. Its editor
 * is the open form: the `values` typed so far, and the `entryId` that saving them writes.
 */
import { randomUUID } from 'expo-crypto';

import { getDemographicsFormValues } from '@/features/patients/demographicsForm';

export function createDraft(name) {
  return {
    id: randomUUID(),
    // Stored with the draft, so a retry after a restart cannot create the patient twice.
    idempotencyKey: randomUUID(),
    stepIndex: 0,
    // The step that a stored draft opened on.
    restoredStepIndex: null,
    demographics: getDemographicsFormValues({ name }),
    // The `formatIdentity` that passed the duplicate check, or that the doctor said is someone else.
    checkedIdentity: null,
    hasNoKnownAllergies: false,
    entries: { vitals: [], allergies: [], familyHistory: [], medications: [], labResults: [] },
    editors: {},
    files: [],
  };
}

export function formatIdentity({ demographics: { name, dob, sex } }) {
  return [name, dob, sex].join('|');
}

/** Whether the section's editor holds a record that was typed but not added. */
export function hasPendingInput({ editors }, section) {
  return Boolean(editors[section.name]) && section.hasInput(editors[section.name].values);
}

export function setEditor(draft, sectionName, editor) {
  return { ...draft, editors: { ...draft.editors, [sectionName]: editor } };
}

function replaceEntries(draft, sectionName, entries) {
  return {
    ...setEditor(draft, sectionName, null),
    entries: { ...draft.entries, [sectionName]: entries },
  };
}

/** Replaces the entry with the same id, or appends it, and closes the section's editor. */
export function saveEntry(draft, sectionName, entry) {
  const entries = draft.entries[sectionName];
  const savedEntries = entries.some(({ id }) => id === entry.id)
    ? entries.map((existing) => (existing.id === entry.id ? entry : existing))
    : [...entries, entry];
  return replaceEntries(draft, sectionName, savedEntries);
}

export function removeEntry(draft, sectionName, entryId) {
  const remainingEntries = draft.entries[sectionName].filter(({ id }) => id !== entryId);
  return replaceEntries(draft, sectionName, remainingEntries);
}

/** @returns {import('@/services/apiTypes').CreatePatientRequest} */
export function toCreatePatientRequest({ demographics, hasNoKnownAllergies, entries, files }) {
  const recordLists = Object.entries(entries).map(([sectionName, sectionEntries]) => [
    sectionName,
    sectionEntries.map(({ record }) => record),
  ]);
  return {
    ...demographics,
    ...Object.fromEntries(recordLists),
    hasNoKnownAllergies,
    fileIds: files.map(({ id }) => id),
  };
}
