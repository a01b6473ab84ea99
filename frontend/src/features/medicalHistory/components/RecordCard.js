import Pencil from 'lucide-react-native/icons/pencil';

import { Card, Icon } from '@/components';

import { useCanEditRecord } from '../useCanEditRecord';

/** Pressable when the user may edit `record`. `children(editIcon)` draws its row. */
export function RecordCard({ record, onEdit, children }) {
  const canEdit = useCanEditRecord(record.authorId);
  return (
    <Card onPress={canEdit ? () => onEdit(record) : undefined}>
      {children(canEdit && <Icon icon={Pencil} color="secondary" />)}
    </Card>
  );
}
