import { useTranslation } from 'react-i18next';

import { Card, TextField } from '@/components';
import { createTextSchema, yup } from '@/utils/schemas';

import { DrugDataEditor } from '../components/DrugDataEditor';
import { parseDrugNames } from '../drugNames';

const schema = yup.object({
  name: createTextSchema(60).required(),
  ingredients: createTextSchema(600).required(),
});

function toFormValues({ name = '', ingredients = [] } = {}) {
  return { name, ingredients: ingredients.join(', ') };
}

function toRequest({ ingredients, ...values }) {
  return { ...values, ingredients: parseDrugNames(ingredients.replaceAll('+', ', ')) };
}

function BrandFields({ form }) {
  const { t } = useTranslation('drugs');
  return (
    <Card gap="lg">
      <TextField
        form={form}
        name="name"
        label={t('admin.brand.name')}
        hint={t('admin.brand.nameHint')}
        nextField="ingredients"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="ingredients"
        label={t('admin.brand.ingredients')}
        hint={t('admin.brand.ingredientsHint')}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
    </Card>
  );
}

export function DrugBrandEditorScreen({ route }) {
  return (
    <DrugDataEditor
      kind="brand"
      entryId={route.params?.brandId}
      schema={schema}
      toFormValues={toFormValues}
      toRequest={toRequest}
      fields={BrandFields}
    />
  );
}
