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
}

export interface ListenSettings {
  readonly host: string;
  readonly port: number;
  readonly trustedProxies: string | undefined;
}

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
  const missing: string[] = [];
  const required = (name: string): string => {
    const value = env[name]?.trim() ?? '';
    if (!value) missing.push(name);
    return value;
  };
  const publicAddress = required('PUBLIC_URL');
  const issuer = required('OIDC_ISSUER');
  const clientId = required('OIDC_CLIENT_ID');
  const clientSecret = required('OIDC_CLIENT_SECRET');
  if (missing.length > 0) {
    throw new UserError(`Set ${missing.join(', ')}. See "clinical-feedback --help".`);
  }

  const publicUrl = secureUrl('PUBLIC_URL', publicAddress);
  if (publicUrl.href !== `${publicUrl.origin}/`) {
    throw new UserError(`PUBLIC_URL must have no path, like ${publicUrl.origin}.`);
  }
  return {
    publicUrl,
    issuer: secureUrl('OIDC_ISSUER', issuer),
    clientId,
    clientSecret,
    learnerClaim: env['OIDC_LEARNER_CLAIM']?.trim() || 'sub',
  };
}

function secureUrl(name: string, address: string): URL {
  const url = URL.parse(address);
  const local = url?.protocol === 'http:' && LOOPBACK_NAMES.includes(url.hostname);
  if (url && (local || url.protocol === 'https:')) return url;
  throw new UserError(`${name} must be an https:// address, not "${address}".`);
}
