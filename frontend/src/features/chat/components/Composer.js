import Camera from 'lucide-react-native/icons/camera';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconButton, Input, Row, Stack, Text } from '@/components';
import { FilePicker } from '@/features/files/components/FilePicker';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatNumber } from '@/i18n/format';
import { showToast } from '@/services/toasts';
import { MIN_TOUCH_SIZE } from '@/theme';

import { enqueueImage, enqueueText } from '../outgoingMessages';
import { useDraft } from '../useDraft';

const MAX_MESSAGE_CHARACTERS = 4000;
const LINE_HEIGHT = 22;
const INPUT_PADDING = 10;

const PhotoButton = memo(function PhotoButton({ threadId, onSend }) {
  const { t } = useTranslation('chat');
  const picker = useDisclosure();

  function sendImage(pickedFile) {
    enqueueImage(threadId, pickedFile).then(onSend, () => showToast(t('storageFailed'), 'danger'));
  }

  return (
    <>
      <IconButton icon={Camera} label={t('sendPhoto')} onPress={picker.open} />
      <FilePicker isOpen={picker.isOpen} onClose={picker.close} onPick={sendImage} isImageOnly />
    </>
  );
});

export function Composer({ threadId, onSend }) {
  const { t } = useTranslation('chat');
  const [draft, setDraft] = useDraft(threadId);
  const { fontScale } = useWindowDimensions();
  const singleLineStyle = { height: LINE_HEIGHT * fontScale + 2 * INPUT_PADDING };
  const text = draft.trim();
  const isTooLong = [...text].length > MAX_MESSAGE_CHARACTERS;

  function sendText() {
    enqueueText(threadId, text).then(onSend);
    setDraft('');
  }

  return (
    <Stack gap="sm">
      {isTooLong && (
        <Text role="alert" variant="small" color="danger" isCentered>
          {t('common:validation.maxLength', { max: formatNumber(MAX_MESSAGE_CHARACTERS) })}
        </Text>
      )}
      <Row gap="sm" align="flex-end">
        <PhotoButton threadId={threadId} onSend={onSend} />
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
          isDisabled={!text || isTooLong}
          isDirectional
          onPress={sendText}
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
