import { DemographicsStep } from './components/DemographicsStep';
import {
  AllergiesStep,
  FamilyHistoryStep,
  RecordsStep,
  VitalsStep,
} from './components/RecordSteps';

/** `sectionNames` are the commit handlers of a step, named after the fields of `POST /patients`. */
export const STEPS = [
  { name: 'demographics', sectionNames: ['demographics'], Content: DemographicsStep },
  { name: 'vitals', sectionNames: ['vitals'], Content: VitalsStep },
  { name: 'allergies', sectionNames: ['allergies'], Content: AllergiesStep },
  { name: 'familyHistory', sectionNames: ['familyHistory'], Content: FamilyHistoryStep },
  { name: 'records', sectionNames: ['medications', 'labResults', 'fileIds'], Content: RecordsStep },
];
