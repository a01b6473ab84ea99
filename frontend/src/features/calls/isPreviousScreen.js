/** Whether going back from the call shows `routeName` for the same appointment. */
export function isPreviousScreen(navigation, routeName, appointmentId) {
  const { name, params } = navigation.getState().routes.at(-2);
  return name === routeName && params.appointmentId === appointmentId;
}
