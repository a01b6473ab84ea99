import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { FieldError, IconButton, Input, Row, Stack } from '@/components';
import { formatNumber } from '@/i18n/format';
import { getTextStyle, MIN_TOUCH_SIZE } from '@/theme';

import { ClosedThreadNotice } from './ClosedThreadNotice';
import { AddPhotoButton, AttachedPhoto } from './PhotoAttachment';
import { enqueueImage, enqueueText, reportStorageFailure } from '../outgoingMessages';
import { useDraft } from '../useDraft';

const MAX_MESSAGE_CHARACTERS = 4000;
const INPUT_PADDING = 10;
const TOO_LONG_ERROR = {
  message: {
    key: 'common:validation.maxLength',
    values: { max: formatNumber(MAX_MESSAGE_CHARACTERS) },
  },
};

/** It stays mounted while `thread` is closed, so that an unsent photo is kept. */
export function Composer({ thread, onSend }) {
  const { t } = useTranslation('chat');
  const threadId = thread.id;
  const [draft, setDraft] = useDraft(threadId);
  const [photo, setPhoto] = useState(null);
  const { fontScale } = useWindowDimensions();
  const { lineHeight } = getTextStyle('body', t('message'));
  const singleLineStyle = { height: lineHeight * fontScale + 2 * INPUT_PADDING };
  const text = draft.trim();
  const isTooLong = [...text].length > MAX_MESSAGE_CHARACTERS;

  function sendDraft() {
    if (text) enqueueText(threadId, text).then(onSend);
    if (photo) enqueueImage(threadId, photo).then(onSend, reportStorageFailure);
    setDraft('');
    setPhoto(null);
  }

  if (!thread.isOpen) {
    return (
      <Stack gap="sm">
        {photo && <AttachedPhoto photo={photo} title={t('photoNotSent')} onChange={setPhoto} />}
        <ClosedThreadNotice thread={thread} />
      </Stack>
    );
  }
  return (
    <Stack gap="sm">
      {isTooLong && <FieldError error={TOO_LONG_ERROR} />}
      {photo && <AttachedPhoto photo={photo} title={t('photoReady')} onChange={setPhoto} />}
      <Row gap="sm" align="flex-end">
        <AddPhotoButton isDisabled={Boolean(photo)} onPick={setPhoto} />
        <Input
          label={t('message')}
          placeholder={t('message')}
          value={draft}
          onChangeText={setDraft}
          hasError={isTooLong}
          multiline
          style={styles.box}
          inputStyle={[styles.input, !draft && singleLineStyle]}
        />
        <IconButton
          icon={SendHorizontal}
          variant="primary"
          label={t('send')}
          isDisabled={(!text && !photo) || isTooLong}
          isDirectional
          onPress={sendDraft}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2 },
  input: {
    minHeight: 0,
    maxHeight: 120,
    paddingVertical: INPUT_PADDING,
    textAlignVertical: 'center',
  },
});
