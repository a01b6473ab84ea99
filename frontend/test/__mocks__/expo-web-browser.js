export const openAuthSessionAsync = jest.fn(async () => ({ type: 'cancel' }));
export const dismissAuthSession = jest.fn();
export const openBrowserAsync = jest.fn(async () => ({ type: 'cancel' }));
