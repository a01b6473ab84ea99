import { usePreventRemoveContext } from '@react-navigation/native';

/** Whether a screen in the stack has a form with unsaved changes. */
export function useHasUnsavedForm() {
  const { preventedRoutes } = usePreventRemoveContext();
  return Object.values(preventedRoutes).some((route) => route.preventRemove);
}
