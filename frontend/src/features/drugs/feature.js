import { ROUTES } from '@/navigation/routes';

import { DrugBrandEditorScreen } from './screens/DrugBrandEditorScreen';
import { DrugDataScreen } from './screens/DrugDataScreen';
import { InteractionCheckerScreen } from './screens/InteractionCheckerScreen';
import { InteractionRuleEditorScreen } from './screens/InteractionRuleEditorScreen';

export default {
  screens: [
    {
      name: ROUTES.INTERACTION_CHECKER,
      component: InteractionCheckerScreen,
      audiences: ['patient', 'doctor', 'pharmacist', 'admin'],
    },
    { name: ROUTES.ADMIN_DRUG_DATA, component: DrugDataScreen, audiences: ['admin'] },
    {
      name: ROUTES.ADMIN_INTERACTION_RULE_EDITOR,
      component: InteractionRuleEditorScreen,
      audiences: ['admin'],
    },
    {
      name: ROUTES.ADMIN_DRUG_BRAND_EDITOR,
      component: DrugBrandEditorScreen,
      audiences: ['admin'],
    },
  ],
};
