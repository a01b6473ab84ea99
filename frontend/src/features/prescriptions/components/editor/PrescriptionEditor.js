import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button, Screen, UnsavedChangesGuard } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { dismissToast, showToast } from '@/services/toasts';
import { spacing } from '@/theme';
import { getToday } from '@/utils/dates';

import { ExpandedItem, CollapsedItem } from './ItemEditor';
import { NotesAndRefillsCard } from './NotesAndRefillsCard';
import { RepeatButton } from './RepeatButton';
import { ReviewSheet } from './ReviewSheet';
import { SafetyCheckProvider } from './SafetyCheckProvider';
import {
  createItemValues,
  createPrescriptionValues,
  isBlankItem,
  MAX_ITEM_COUNT,
} from '../../prescriptionForm';
import { createRepeatValues } from '../../repeatedPrescription';
import { usePrescriptionForm } from '../../usePrescriptionForm';
import { PatientSummary } from '../PatientSummary';

/**
 * Edits `prescriptionId`, or issues one. It subscribes to no field's value and shows the fields of
 * one item at a time, so a keystroke renders only the components that display that field.
 */
export function PrescriptionEditor({
  patient,
  appointmentId,
  prescriptionId,
  repeatable,
  defaultValues,
  onSaved,
}) {
  const { t } = useTranslation('prescriptions');
  const scrollRef = useRef(null);
  const reviewSheet = useDisclosure();
  const [expandedIndex, setExpandedIndex] = useState(defaultValues.items.length === 1 ? 0 : null);
  const [hasRepeated, setHasRepeated] = useState(false);
  const { form, mutation, prescription, isSaved } = usePrescriptionForm({
    patientId: patient.id,
    appointmentId,
    initialPrescriptionId: prescriptionId,
    defaultValues,
    onSaved() {
      reviewSheet.close();
      showToast(t(`editor.${mode}.done`));
    },
  });
  const { fields, append, remove, replace } = useFieldArray({
    control: form.control,
    name: 'items',
  });
  const mode = prescription ? 'edit' : 'issue';
  // Once saved, the items would be checked against themselves, and offered for repeating.
  const mayBeSaved = mutation.isPending || mutation.hasUnconfirmedAttempt || isSaved;
  const canRepeat = mode === 'issue' && repeatable && !hasRepeated && !mayBeSaved;

  function addItem() {
    const items = form.getValues('items');
    const blankIndex = items.findIndex(isBlankItem);
    setExpandedIndex(blankIndex === -1 ? items.length : blankIndex);
    if (blankIndex === -1) append(createItemValues(), { shouldFocus: false });
    else form.setFocus(`items.${blankIndex}.drug`);
  }

  function removeItem(index) {
    remove(index);
    setExpandedIndex(null);
  }

  function repeatLast() {
    const { items, notes, refillCount } = form.getValues();
    const repeatValues = createRepeatValues(repeatable, getToday());
    replace([...items.filter((item) => !isBlankItem(item)), ...repeatValues.items]);
    if (notes === '') form.setValue('notes', repeatValues.notes);
    // Refills apply to every item, so a typed one must not inherit them.
    if (refillCount === '0' && items.every(isBlankItem))
      form.setValue('refillCount', repeatValues.refillCount);
    setExpandedIndex(null);
    setHasRepeated(true);
  }

  function openReview() {
    Keyboard.dismiss();
    dismissToast();
    mutation.reset();
    reviewSheet.open();
  }

  function showFirstError(errors) {
    if (errors.items) setExpandedIndex(errors.items.findIndex(Boolean));
    showToast(t('errors:invalid_fields'), 'danger');
  }

  function reviewPrescription() {
    const items = form.getValues('items');
    const blankIndex = items.findIndex(isBlankItem);
    if (blankIndex !== -1 && items.length > 1) removeItem(blankIndex);
    form.handleSubmit(openReview, showFirstError)();
  }

  function loadLatestVersion() {
    form.reset(createPrescriptionValues(prescription));
    setExpandedIndex(null);
    reviewSheet.close();
  }

  return (
    <SafetyCheckProvider
      form={form}
      patientId={patient.id}
      prescriptionId={prescription?.id}
      isFrozen={mayBeSaved}
    >
      <Screen
        title={t(prescription ? 'editor.editTitle' : 'editor.newTitle')}
        scrollRef={scrollRef}
        action={canRepeat && <RepeatButton onPress={repeatLast} />}
        footer={
          <Button
            size="large"
            label={t(`editor.${mode}.review`)}
            isLoading={mutation.isPending || isSaved}
            // An unchanged save would notify the patient and hold up the pharmacy's order.
            isDisabled={mode === 'edit' && !form.formState.isDirty && !mayBeSaved}
            onPress={reviewPrescription}
          />
        }
      >
        <PatientSummary patient={patient} allergies={prescription?.allergies} />
        {fields.map(({ id }, index) =>
          index === expandedIndex ? (
            <ExpandedItem
              key={id}
              form={form}
              index={index}
              hasHeader={fields.length > 1}
              onShown={(top) =>
                scrollRef.current?.scrollTo({ y: index === 0 ? 0 : top - spacing.md })
              }
              onCollapse={() => setExpandedIndex(null)}
              onRemove={() => removeItem(index)}
            />
          ) : (
            <CollapsedItem
              key={id}
              form={form}
              index={index}
              onExpand={() => setExpandedIndex(index)}
            />
          ),
        )}
        {fields.length < MAX_ITEM_COUNT && (
          <Button variant="tonal" icon={Plus} label={t('editor.addItem')} onPress={addItem} />
        )}
        <NotesAndRefillsCard form={form} />
        <ReviewSheet
          form={form}
          mode={mode}
          patientName={patient.name}
          error={mutation.error}
          isEarlierAttemptSaved={mutation.data?.isEarlierAttempt}
          isOpen={reviewSheet.isOpen}
          // It stays open during the request, because its closing is what leaves the editor.
          onClose={() => !mutation.isPending && reviewSheet.close()}
          onClosed={() => isSaved && onSaved(mutation.data.prescription)}
          onLoadLatestVersion={loadLatestVersion}
        />
        <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty && !isSaved} />
      </Screen>
    </SafetyCheckProvider>
  );
}
