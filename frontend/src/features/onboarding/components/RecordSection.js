import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Icon, Notice } from '@/components';

import { setEditor } from '../draft';
import { useDraft, useWizard } from '../wizardContext';
import { RecordEditor } from './RecordEditor';

const MAX_ENTRY_COUNT = 50;

/** A section's entries and its editor. With `isCollapsible` a button opens the editor. */
export function RecordSection({ section, isCollapsible }) {
  const { t } = useTranslation('onboarding');
  const { name } = section;
  const { draft, commitHandlers } = useWizard();
  const entries = useDraft((state) => state.entries[name]);
  const hasEditor = useDraft((state) => Boolean(state.editors[name]));
  const editedEntryId = useDraft((state) => state.editors[name]?.entryId ?? null);
  // Each close starts a blank form.
  const [closeCount, setCloseCount] = useState(0);

  function openEditor(entryId, values) {
    draft.setState((state) => setEditor(state, name, { entryId, values }));
  }

  async function editEntry({ id, values }) {
    const commitEditor = commitHandlers.get(name);
    if (!commitEditor || (await commitEditor())) openEditor(id, values);
  }

  const editor = (
    <RecordEditor
      key={`${editedEntryId}:${closeCount}`}
      section={section}
      entryId={editedEntryId}
      isCollapsible={isCollapsible}
      onClose={() => setCloseCount(closeCount + 1)}
    />
  );

  function renderEntry(entry) {
    if (entry.id === editedEntryId) return editor;
    return (
      <Card
        key={entry.id}
        accessibilityHint={t('common:actions.edit')}
        onPress={() => editEntry(entry)}
      >
        {section.renderRow(entry.record, {
          isFlush: true,
          trailing: <Icon icon={Pencil} color="secondary" />,
        })}
      </Card>
    );
  }

  function renderNewEntryControl() {
    if (entries.length >= MAX_ENTRY_COUNT) return <Notice message={t('entryLimit')} />;
    if (hasEditor || !isCollapsible) return editor;
    return (
      <Button
        variant="tonal"
        icon={Plus}
        label={t(`sections.${name}.open`)}
        onPress={() => openEditor(null, section.createValues())}
      />
    );
  }

  return (
    <>
      {entries.map(renderEntry)}
      {editedEntryId === null && renderNewEntryControl()}
    </>
  );
}
