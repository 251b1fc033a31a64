import { sendLoopbackRequest } from './loopbackRequest';

export const FAKE_LOGIN = { email: 'installer@example.com', password: 'correct horse' };

function createIdToken() {
  const issuedAtS = Math.floor(Date.now() / 1000);
  const claims = { iat: issuedAtS, auth_time: issuedAtS, exp: issuedAtS + 3600, role: 'advanced' };
  const encodedClaims = Buffer.from(JSON.stringify(claims)).toString('base64url');
  // Long enough that the session exceeds the keychain's limit for one value.
  return `header.${encodedClaims}.${'s'.repeat(2000)}`;
}

const AUTH_RESPONSES = {
  '/v1/accounts:signInWithPassword': () => ({
    localId: 'user-1',
    idToken: createIdToken(),
    refreshToken: 'refresh-token',
    expiresIn: '3600',
  }),
  '/v1/accounts:lookup': () => ({ users: [{ localId: 'user-1', email: FAKE_LOGIN.email }] }),
  '/v1/token': () => ({
    access_token: createIdToken(),
    refresh_token: 'refresh-token',
    expires_in: '3600',
  }),
};

/** Reaches loopback, answers sign-in and document reads itself, and fails the rest as offline. */
export async function fakeFetch(url, options = {}) {
  const { hostname, pathname } = new URL(url);
  if (hostname === '127.0.0.1') {
    const { body, ...init } = await sendLoopbackRequest(url, options);
    return new Response(body.length > 0 ? body : null, init);
  }
  if (pathname in AUTH_RESPONSES) {
    return Response.json(AUTH_RESPONSES[pathname]());
  }
  if (pathname.endsWith('documents:batchGet')) {
    return Response.json([
      { missing: JSON.parse(options.body).documents[0], readTime: new Date() },
    ]);
  }
  throw new TypeError('Network request failed');
}
