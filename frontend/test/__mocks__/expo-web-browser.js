export const openAuthSessionAsync = jest.fn(async () => ({ type: 'cancel' }));
export const dismissAuthSession = jest.fn();
