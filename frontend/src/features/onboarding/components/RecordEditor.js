import { randomUUID } from 'expo-crypto';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Row } from '@/components';
import { showToast } from '@/services/toasts';

import { hasPendingInput, removeEntry, saveEntry, setEditor } from '../draft';
import { useDraftForm } from '../useDraftForm';
import { useCommitHandler, useDraft, useWizard } from '../wizardContext';

/** The form for one record of a section. `entryId` is null for a new record. */
export function RecordEditor({ section, entryId, isCollapsible, onClose }) {
  const { t } = useTranslation('onboarding');
  const { name, Fields } = section;
  const { draft } = useWizard();
  const dob = useDraft((state) => state.demographics.dob);
  const hasInput = useDraft((state) => hasPendingInput(state, section));
  const isNew = entryId === null;
  // Fixed for the life of the form, so a double tap saves one entry.
  const [id] = useState(() => entryId ?? randomUUID());
  const [isUploading, setIsUploading] = useState(false);
  const form = useDraftForm({
    schema: section.schema,
    defaultValues: draft.getState().editors[name]?.values ?? section.createValues(),
    applyValues: (state, values) => setEditor(state, name, { entryId, values }),
  });

  function closeEditor(updateDraft) {
    draft.setState(updateDraft);
    onClose();
  }

  /** `nextEditor` opens in place of a blank form. */
  async function saveRecord(nextEditor = null) {
    const parsedValues = isUploading ? null : await form.parseValues();
    if (!parsedValues) return false;
    const entry = { id, values: form.getValues(), record: section.toRecord(parsedValues) };
    closeEditor((state) => setEditor(saveEntry(state, name, entry), name, nextEditor));
    return true;
  }

  useCommitHandler(name, async () => {
    const isCommitted = (isNew && !hasInput && !isUploading) || (await saveRecord());
    // The field with the error can be scrolled out of view.
    if (!isCommitted) showToast(t(isUploading ? 'uploadPending' : 'entryIncomplete'), 'info');
    return isCommitted;
  });

  return (
    <Card>
      <Fields
        form={form}
        dob={dob}
        onBusyChange={setIsUploading}
        onAddAnother={isNew && ((values) => saveRecord({ entryId: null, values }))}
      />
      <Button
        variant="tonal"
        icon={isNew ? Plus : Check}
        label={t(isNew ? `sections.${name}.add` : 'saveEntry')}
        isDisabled={isUploading}
        onPress={saveRecord}
      />
      {(isCollapsible || hasInput || !isNew) && (
        <Row wrap>
          <Button
            variant="plain"
            size="small"
            label={t('common:actions.cancel')}
            onPress={() => closeEditor((state) => setEditor(state, name, null))}
            fill
          />
          {!isNew && (
            <Button
              variant="danger"
              size="small"
              label={t('common:actions.remove')}
              onPress={() => closeEditor((state) => removeEntry(state, name, id))}
              fill
            />
          )}
        </Row>
      )}
    </Card>
  );
}
