const listeners = new Set();
let network = { isConnected: true };

export function configure() {}

export function addEventListener(listener) {
  listeners.add(listener);
  listener(network);
  return () => listeners.delete(listener);
}

/** Airplane mode, for tests. */
export function setIsConnected(isConnected) {
  network = { isConnected };
  listeners.forEach((listener) => listener(network));
}
