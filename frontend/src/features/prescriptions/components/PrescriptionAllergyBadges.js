import { AllergyBadges } from '@/features/allergies/components/AllergyBadges';

/** A prescription names only the substances, without reactions. */
export function PrescriptionAllergyBadges({ allergies: { substances, hasNoKnownAllergies } }) {
  const items = substances.map((substance) => ({ substance }));
  return <AllergyBadges summary={{ items, hasNoKnownAllergies }} />;
}
