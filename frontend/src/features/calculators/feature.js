import { ROUTES } from '@/navigation/routes';

import { BmiCalculatorScreen } from './screens/BmiCalculatorScreen';

export default {
  screens: [
    {
      name: ROUTES.BMI_CALCULATOR,
      component: BmiCalculatorScreen,
      audiences: ['patient', 'doctor', 'pharmacist'],
    },
  ],
};
