import { DemographicsStep } from './components/DemographicsStep';

export const STEPS = [
  { name: 'demographics', sectionNames: ['demographics'], Content: DemographicsStep },
];
