import { isIP } from 'node:net';
import { join } from 'node:path';
import { UserError } from './user-error';

export type Environment = Readonly<Record<string, string | undefined>>;

export interface SchoolSettings {
  readonly publicUrl: URL;
  readonly issuer: URL;
  readonly clientId: string;
  readonly clientSecret: string;
  readonly learnerClaim: string;
  readonly scope: string;
}

interface ListenSettings {
  readonly host: string;
  readonly port: number;
  readonly trustedProxies: string | undefined;
}

const REQUIRED = ['PUBLIC_URL', 'OIDC_ISSUER', 'OIDC_CLIENT_ID', 'OIDC_CLIENT_SECRET'];
const LOOPBACK = '127.0.0.1';
const LOOPBACK_NAMES = [LOOPBACK, 'localhost', '[::1]'];

export function databasePath(env: Environment, demo: boolean): string {
  return join(env['DATA_DIR'] || 'data', demo ? 'demo.sqlite' : 'school.sqlite');
}

export function listenSettings(env: Environment, demo: boolean): ListenSettings {
  const port = env['PORT'] || '8100';
  if (!/^\d+$/.test(port) || Number(port) > 65535) {
    throw new UserError(`PORT must be a number from 0 to 65535, not "${port}".`);
  }
  const trustedProxies = env['TRUST_PROXY'] || undefined;
  if (trustedProxies?.split(',').some((proxy) => !isIP(proxy.trim().replace(/\/\d+$/, '')))) {
    throw new UserError(`TRUST_PROXY must list IP addresses or ranges, not "${trustedProxies}".`);
  }
  return {
    // Anyone who reaches the demo can sign in as any learner.
    host: demo ? LOOPBACK : env['HOST'] || LOOPBACK,
    port: Number(port),
    trustedProxies,
  };
}

export function schoolSettings(env: Environment): SchoolSettings {
  const setting = (name: string): string => env[name]?.trim() ?? '';
  const missing = REQUIRED.filter((name) => !setting(name));
  if (missing.length > 0) {
    throw new UserError(`Set ${missing.join(', ')}. See "clinical-feedback --help".`);
  }

  const publicUrl = secureUrl('PUBLIC_URL', setting('PUBLIC_URL'));
  if (publicUrl.href !== `${publicUrl.origin}/`) {
    throw new UserError(`PUBLIC_URL must have no path, like ${publicUrl.origin}.`);
  }
  const issuer = secureUrl('OIDC_ISSUER', setting('OIDC_ISSUER'));
  const clientId = setting('OIDC_CLIENT_ID');
  const clientSecret = setting('OIDC_CLIENT_SECRET');
  const learnerClaim = setting('OIDC_LEARNER_CLAIM') || 'sub';
  const usualScope = learnerClaim === 'email' ? 'openid email' : 'openid profile';
  const scope = setting('OIDC_SCOPE') || usualScope;
  if (!scope.split(' ').includes('openid')) {
    throw new UserError(`OIDC_SCOPE must list openid, with spaces between scopes: "${scope}".`);
  }
  return { publicUrl, issuer, clientId, clientSecret, learnerClaim, scope };
}

function secureUrl(name: string, address: string): URL {
  const url = URL.parse(address);
  const local = url?.protocol === 'http:' && LOOPBACK_NAMES.includes(url.hostname);
  if (url && (local || url.protocol === 'https:')) return url;
  throw new UserError(`${name} must be an https:// address, not "${address}".`);
}
