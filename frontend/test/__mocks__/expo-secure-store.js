export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

const storedItems = new Map();

export const getItemAsync = jest.fn(async (key) => storedItems.get(key) ?? null);
export const setItemAsync = jest.fn(async (key, value) => void storedItems.set(key, value));
export const deleteItemAsync = jest.fn(async (key) => void storedItems.delete(key));
