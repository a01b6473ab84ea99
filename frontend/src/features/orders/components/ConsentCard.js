import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Card, IconText, ListItem } from '@/components';

export function ConsentCard({ orderType }) {
  const { t } = useTranslation('orders');
  return (
    <Card>
      <ListItem
        icon={ShieldCheck}
        tone="info"
        title={t('consent.title')}
        subtitle={t('consent.message')}
        isFlush
      />
      {['prescription', 'patient', orderType].map((key) => (
        <IconText
          key={key}
          icon={Check}
          text={t(`consent.items.${key}`)}
          color="text"
          iconColor="primary"
        />
      ))}
    </Card>
  );
}
