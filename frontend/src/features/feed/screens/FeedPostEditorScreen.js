import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  EmptyState,
  FormScreen,
  QueryScreen,
  SegmentedControl,
  SkeletonForm,
  TextField,
} from '@/components';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/services/toasts';
import { createTextSchema, yup } from '@/utils/schemas';

import { useFeedPostQuery, useSaveFeedPostMutation } from '../api/feedQueries';
import { FeedPostArticle } from '../components/FeedPostArticle';

const schema = yup.object({
  title: createTextSchema(150).required(),
  body: createTextSchema(20_000).required(),
  source: createTextSchema(300),
});

export function FeedPostEditorScreen({ navigation, route }) {
  const { t } = useTranslation('feed');
  const postId = route.params?.postId;
  const query = useFeedPostQuery(postId);
  if (!postId) return <FeedPostForm onSaved={navigation.goBack} />;
  return (
    <QueryScreen
      query={query}
      title={t('editor.editTitle')}
      skeleton={<SkeletonForm fieldCount={3} />}
    >
      {(post) => <FeedPostForm post={post} onSaved={navigation.goBack} />}
    </QueryScreen>
  );
}

function FeedPostForm({ post, onSaved }) {
  const { t } = useTranslation('feed');
  const savePost = useSaveFeedPostMutation(post?.id);
  const [isPreview, setIsPreview] = useState(false);
  const form = useValidatedForm({
    schema,
    defaultValues: { title: post?.title ?? '', body: post?.body ?? '', source: post?.source ?? '' },
    onInvalid: () => setIsPreview(false),
    async onSubmit(values) {
      await savePost.mutateAsync(values);
      showToast(t(post ? 'editor.saved' : 'editor.published'));
      onSaved();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(post ? 'editor.editTitle' : 'editor.newTitle')}
      submitLabel={t(post ? 'common:actions.save' : 'editor.publish')}
    >
      <SegmentedControl
        label={t('editor.view')}
        options={[
          { value: false, label: t('editor.write'), icon: Pencil },
          { value: true, label: t('editor.preview'), icon: Eye },
        ]}
        value={isPreview}
        onChange={setIsPreview}
      />
      {isPreview ? (
        <DraftPreview draft={schema.cast(form.getValues())} />
      ) : (
        <Card gap="lg">
          <TextField form={form} name="title" label={t('editor.postTitle')} nextField="body" />
          <TextField
            form={form}
            name="body"
            label={t('editor.body')}
            hint={t('editor.bodyHint')}
            multiline
            inputStyle={styles.body}
          />
          <TextField
            form={form}
            name="source"
            label={t('source')}
            hint={t('editor.sourceHint')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
      )}
    </FormScreen>
  );
}

function DraftPreview({ draft }) {
  const { t } = useTranslation('feed');
  if (draft.body) return <FeedPostArticle post={draft} />;
  return (
    <EmptyState
      icon={Eye}
      title={t('editor.emptyPreview')}
      message={t('editor.emptyPreviewMessage')}
    />
  );
}

const styles = StyleSheet.create({ body: { minHeight: 220, maxHeight: 320 } });
