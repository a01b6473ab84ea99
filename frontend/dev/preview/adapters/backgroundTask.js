/** A closed browser tab runs no task. */
export const backgroundTask = {
  registerTask: async () => {},
  unregisterTask: async () => {},
};
