import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useSavePrescriptionMutation } from './api/prescriptionQueries';

/**
 * Every attempt until a success has the same idempotency key, so the server saves at most one.
 * Once it has, it refuses every other body, and sending the earlier ones again finds the saved one.
 * `data` is `{ prescription, isEarlierAttempt }`.
 */
export function useSaveOnceMutation(patientId, prescriptionId) {
  const [idempotencyKey, setIdempotencyKey] = useState(randomUUID);
  const [unconfirmedBodies, setUnconfirmedBodies] = useState([]);
  const { mutateAsync: sendRequest } = useSavePrescriptionMutation(patientId, prescriptionId);

  async function sendBodies([body, ...earlierBodies]) {
    try {
      return { prescription: await sendRequest({ body, idempotencyKey }), isEarlierAttempt: false };
    } catch (error) {
      if (error.code !== 'idempotency_key_reused' || earlierBodies.length === 0) throw error;
      return { ...(await sendBodies(earlierBodies)), isEarlierAttempt: true };
    }
  }

  const mutation = useMutation({
    mutationFn: (body) => sendBodies([body, ...unconfirmedBodies]),
    onSuccess() {
      setIdempotencyKey(randomUUID());
      setUnconfirmedBodies([]);
    },
    onError(error, body) {
      const mayBeSaved = error.isConnectionFailure || error.status >= 500;
      if (mayBeSaved) setUnconfirmedBodies([body, ...unconfirmedBodies]);
    },
  });
  return { ...mutation, hasUnconfirmedAttempt: unconfirmedBodies.length > 0 };
}
