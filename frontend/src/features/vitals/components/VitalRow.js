import { useTranslation } from 'react-i18next';

import { ListItem, Row } from '@/components';
import { formatRelativeDate, joinDetails } from '@/i18n/format';
import { toPakistanDate } from '@/utils/dates';

import { assessVital } from '../assessVital';
import { formatVital, getVitalNameKey, VITAL_TYPES } from '../vitalTypes';
import { AssessmentBadge } from './AssessmentBadge';

/** It also takes the props of `ListItem`. Without `dob` it shows no assessment. */
export function VitalRow({ vital, dob, editIcon, ...props }) {
  const { t } = useTranslation();
  const { icon, tone } = VITAL_TYPES[vital.type];
  const assessment = assessVital(vital, dob);
  const badge = assessment && <AssessmentBadge assessment={assessment} />;
  return (
    <ListItem
      icon={icon}
      tone={tone}
      title={formatVital(vital)}
      subtitle={joinDetails(
        t(getVitalNameKey(vital)),
        formatRelativeDate(toPakistanDate(vital.takenAt)),
      )}
      trailing={
        editIcon ? (
          <Row gap="sm">
            {badge}
            {editIcon}
          </Row>
        ) : (
          badge
        )
      }
      {...props}
    />
  );
}
