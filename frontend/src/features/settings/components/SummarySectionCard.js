import FlaskConical from 'lucide-react-native/icons/flask-conical';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';

import { Card, Divider, IconCircle, Row, Stack, Text } from '@/components';
import { isolateText } from '@/i18n';

const ICON_PROPS_BY_SECTION = {
  allergies: { icon: TriangleAlert, tone: 'danger' },
  medications: { icon: Pill, tone: 'primary' },
  vitals: { icon: HeartPulse, tone: 'info' },
  labOrders: { icon: FlaskConical, tone: 'warning' },
  familyHistory: { icon: Users, tone: 'accent' },
};

export function SummarySectionCard({ section: { name, title, emptyText, rows } }) {
  return (
    <Card>
      <Row gap="sm">
        <IconCircle size={32} {...ICON_PROPS_BY_SECTION[name]} />
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
      </Row>
      <Divider />
      {rows.length === 0 && (
        <Text variant="small" color="secondary">
          {emptyText}
        </Text>
      )}
      {rows.map((row) => (
        <Stack key={row.id} accessible gap="none">
          <Text variant="smallStrong">{row.title}</Text>
          <Text variant="small" color="secondary">
            {row.lines.map(isolateText).join('\n')}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}
