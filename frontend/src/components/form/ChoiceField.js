import { useController } from 'react-hook-form';

import { ChipGroup } from '../Chip';
import { SegmentedControl } from '../SegmentedControl';
import { Field } from './Field';

function ChoiceField({ form, name, label, hint, fill, options, control: Control }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error} fill={fill}>
      <Control label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function SegmentedField(props) {
  return <ChoiceField control={SegmentedControl} {...props} />;
}

export function ChipGroupField(props) {
  return <ChoiceField control={ChipGroup} {...props} />;
}
