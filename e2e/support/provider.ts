import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import Provider from 'oidc-provider';

const LOGIN_PAGE = `<!doctype html><meta name="viewport" content="width=device-width">
<h1>Test school</h1><form method="post"><label>Account <input name="account"></label>
<button>Log in</button><button name="error" value="access_denied">Cancel</button></form>`;

/** A real OpenID provider on loopback. It sends every claim but `sub` through UserInfo alone. */
export async function startProvider(redirectUri) {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const issuer = `http://127.0.0.1:${server.address().port}`;
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const provider = new Provider(issuer, {
    clients: [{ client_id: 'feedback', client_secret: 'secret', redirect_uris: [redirectUri] }],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: ['test'] },
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    ttl: { AccessToken: 60, Grant: 60, IdToken: 60, Interaction: 60, Session: 600 },
    claims: { openid: ['sub'], profile: ['oid'], email: ['email', 'email_verified'] },
    findAccount: (_context, sub) => ({
      accountId: sub,
      claims: () => ({
        sub,
        oid: `oid-${sub}`,
        email: 'Ada@School.example',
        email_verified: sub === 'ada',
      }),
    }),
  });

  async function interact(request, response) {
    const { params } = await provider.interactionDetails(request, response);
    if (request.method === 'GET')
      return response.setHeader('content-type', 'text/html').end(LOGIN_PAGE);
    const form = new URLSearchParams(await text(request));
    const accountId = form.get('account');
    if (form.has('error') || accountId === 'suspended') {
      return provider.interactionFinished(request, response, { error: 'access_denied' });
    }
    const grant = new provider.Grant({ accountId, clientId: 'feedback' });
    grant.addOIDCScope(params.scope);
    const result = { login: { accountId }, consent: { grantId: await grant.save() } };
    return provider.interactionFinished(request, response, result);
  }

  const answer = provider.callback();
  server.on('request', (request, response) =>
    (request.url.startsWith('/interaction/') ? interact : answer)(request, response),
  );
  return {
    env: { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: 'feedback', OIDC_CLIENT_SECRET: 'secret' },
    stop: () => {
      server.close();
      server.closeAllConnections();
    },
  };
}
