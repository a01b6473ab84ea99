import { apiClient } from '@/services/apiClient';
import { useConnectivity } from '@/services/connectivity';
import { socket } from '@/services/socket';
import { calculateBackoffMs } from '@/utils/backoff';

function isOutage(error) {
  return error.isConnectionFailure || error.status === 503;
}

function probeServer() {
  return apiClient.get('/ready').then(
    () => true,
    (error) => !isOutage(error),
  );
}

/**
 * Puts the app offline while the server is unreachable. One failed request or socket proves little,
 * so it only starts a probe, which repeats until the server answers. Returns the function that
 * stops the monitor.
 */
export function startReachabilityMonitor() {
  let isStopped = false;
  let isProbing = false;
  let retryTimeout;

  async function runProbe(failureCount) {
    // Without a network there is nothing to probe, and its return assumes a reachable server.
    const isServerReachable = !useConnectivity.getState().hasNetwork || (await probeServer());
    if (isStopped) return;
    useConnectivity.setState({ isServerReachable });
    isProbing = !isServerReachable;
    if (isProbing) {
      retryTimeout = setTimeout(() => runProbe(failureCount + 1), calculateBackoffMs(failureCount));
    }
  }

  function startProbing() {
    if (isProbing || isStopped) return;
    isProbing = true;
    runProbe(0);
  }

  const unsubscribe = socket.subscribe('connectionFailed', startProbing);
  const interceptorId = apiClient.interceptors.response.use(null, (error) => {
    if (isOutage(error)) startProbing();
    throw error;
  });

  return () => {
    isStopped = true;
    unsubscribe();
    apiClient.interceptors.response.eject(interceptorId);
    clearTimeout(retryTimeout);
    useConnectivity.setState({ isServerReachable: true });
  };
}
