const realFetch = globalThis.fetch;

const rejectRequest = () => Promise.reject(new TypeError('Network request failed'));

function fetchWithToken(url, init, idToken) {
  const { Authorization: _token, ...headers } = init.headers;
  const authorization = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  return realFetch(url, { ...init, headers: { ...headers, ...authorization } });
}

/** Puts faults between the Firebase SDK and the Functions emulator. */
export function installFaultyNetwork({ faultRate, getRandom, foreignIdToken }) {
  const delayedRequests = [];
  const faults = {
    droppedRequest: rejectRequest,
    lostReply: (url, init) => realFetch(url, init).then(rejectRequest),
    delayedRequest(url, init) {
      delayedRequests.push(() => realFetch(url, init));
      return rejectRequest();
    },
    captivePortalPage: async () => new Response('<html>Accept the terms</html>'),
    captivePortalJson: async () => Response.json({ result: 'login required' }),
    platformFault: async () => new Response('Forbidden', { status: 403 }),
    // The SDK sends no token when it cannot refresh an expired one.
    expiredToken: (url, init) => fetchWithToken(url, init, null),
    // The account changed between the app's own check and the SDK's read of the token.
    foreignToken: (url, init) => fetchWithToken(url, init, foreignIdToken),
  };
  const faultNames = Object.keys(faults);
  const unusedFaultNames = new Set(faultNames);

  globalThis.fetch = (url, init) => {
    const isCallable = new URL(url).host === process.env.FUNCTIONS_EMULATOR_HOST;
    if (!isCallable || getRandom() >= faultRate) {
      return realFetch(url, init);
    }
    const faultName = faultNames[Math.floor(getRandom() * faultNames.length)];
    unusedFaultNames.delete(faultName);
    return faults[faultName](url, init);
  };

  return {
    unusedFaultNames,
    /** Ends the faults. The delayed requests arrive now, after their own retries. */
    async restore() {
      globalThis.fetch = realFetch;
      for (const sendRequest of delayedRequests) {
        await sendRequest();
      }
    },
  };
}
