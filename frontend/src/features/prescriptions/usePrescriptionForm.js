import { useState } from 'react';

import { useValidatedForm } from '@/hooks/useValidatedForm';

import { usePrescriptionQuery } from './api/prescriptionQueries';
import {
  createPrescriptionValues,
  prescriptionSchema,
  rebaseValues,
  toPrescriptionRequest,
} from './prescriptionForm';
import { useSaveOnceMutation } from './useSaveOnceMutation';

/**
 * The editor's `form`, its `mutation`, and the `prescription` that it edits, if any. When an attempt
 * whose reply was lost turns out to be saved, the form becomes an edit of that attempt's result.
 */
export function usePrescriptionForm({
  patientId,
  appointmentId,
  initialPrescriptionId,
  defaultValues,
  onSaved,
}) {
  const [prescriptionId, setPrescriptionId] = useState(initialPrescriptionId);
  const { data: prescription } = usePrescriptionQuery(prescriptionId);
  const mutation = useSaveOnceMutation(patientId, prescriptionId);
  const form = useValidatedForm({
    schema: prescriptionSchema,
    defaultValues,
    async onSubmit(values) {
      const result = await mutation.mutateAsync(toPrescriptionRequest(values, appointmentId));
      if (result.isEarlierAttempt) continueAsEdit(result.prescription);
      else onSaved();
    },
  });

  function continueAsEdit(savedPrescription) {
    const values = rebaseValues(form.getValues(), savedPrescription);
    form.reset(createPrescriptionValues(savedPrescription));
    form.reset(values, { keepDefaultValues: true });
    setPrescriptionId(savedPrescription.id);
  }

  const isSaved = mutation.isSuccess && !mutation.data.isEarlierAttempt;
  return { form, mutation, prescription, isSaved };
}
