import { AxiosError, getAdapter } from 'axios';
import { pickFrom } from '@/dev/random';

const forwardRequest = (request) => getAdapter('http')({ ...request, signal: undefined, proxy: false });
const createNetworkError = () => new AxiosError('Simulated network error', AxiosError.ERR_NETWORK);
const buildResponse = (request, status, data) => ({ status, data, headers: {}, config: request });

/** An axios adapter that forwards to the real server and injects a fault with probability `faultRate`. */
export function createFaultyTransport(random) {
  const delayedRequests = [];
  const pendingResponses = [];

  const faults = {
    async dropRequest() {
      throw createNetworkError();
    },
    async dropResponse(request) {
      await forwardRequest(request);
      throw createNetworkError();
    },
    async duplicateRequest(request) {
      await forwardRequest(request);
      return forwardRequest(request);
    },
    async delayPastTimeout(request) {
      delayedRequests.push(request);
      throw new AxiosError('Simulated timeout', AxiosError.ETIMEDOUT);
    },
    returnServerError: async (request) => buildResponse(request, 503, { message: 'Simulated outage' }),
    returnCaptivePortal: async (request) => buildResponse(request, 200, '<html>Log in to the Wi-Fi</html>'),
  };

  const transport = {
    faultRate: 0,
    sendRequest(request) {
      const handleRequest =
        random() < transport.faultRate ? pickFrom(Object.values(faults), random) : forwardRequest;
      const response = handleRequest(request);
      pendingResponses.push(response);
      return response;
    },
    waitForRequests: () => Promise.allSettled(pendingResponses.splice(0)),
    async deliverDelayedRequests() {
      // A request on a keep-alive socket that a server restart closed is lost.
      for (const request of delayedRequests.splice(0)) await forwardRequest(request).catch(() => {});
    },
  };
  return transport;
}
