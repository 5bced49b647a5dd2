import { AppError } from '../../../utils/AppError';

const DEFAULT_HTTP_PORT = 8000;
const MAX_PORT = 65_535;
/** Scheme, host, port and path. React Native's `URL` neither validates nor normalizes. */
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9-]+(?:\.[a-z0-9-]+)*|\[[0-9a-f:]+\])(?::(\d{1,5}))?((?:\/[\w.~-]+)*)\/*$/i;
/** No leading zeros, which resolvers read as octal. */
const IPV4_PATTERN = /^(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(?:\.|$)){4}$/;
const PRIVATE_IPV4_PATTERN = /^(?:127|10|192\.168|172\.(?:1[6-9]|2\d|3[01]))\./;
const PRIVATE_IPV6_PATTERN = /^\[(?:::1\]|f[cd][0-9a-f]{2}:)/;

function isLocalHost(host: string): boolean {
  if (IPV4_PATTERN.test(host)) return PRIVATE_IPV4_PATTERN.test(host);
  return host === 'localhost' || host.endsWith('.local') || PRIVATE_IPV6_PATTERN.test(host);
}

/** Converts an address as people type it into a base URL. Throws `AppError` when it cannot be used. */
export function parseServerAddress(text: string): string {
  // A Japanese keyboard produces 。 for the period key and ー for the hyphen key.
  const normalizedText = text.normalize('NFKC').replaceAll('。', '.').replaceAll('ー', '-').trim();
  const [, typedScheme, typedHost = '', typedPort, path = ''] = ADDRESS_PATTERN.exec(normalizedText) ?? [];
  const host = typedHost.toLowerCase();
  const isMalformedIpv4 = /^[\d.]+$/.test(host) && !IPV4_PATTERN.test(host);
  const isPortInvalid = typedPort !== undefined && (Number(typedPort) < 1 || Number(typedPort) > MAX_PORT);
  if (!host || isMalformedIpv4 || isPortInvalid) {
    throw new AppError(`Cannot parse server address "${text}"`, 'syncErrors.invalidAddress');
  }
  const scheme = typedScheme?.toLowerCase() ?? (isLocalHost(host) ? 'http' : 'https');
  if (scheme === 'http' && !isLocalHost(host)) {
    throw new AppError(`Plain HTTP is not allowed for host ${host}`, 'syncErrors.insecureAddress');
  }
  const port = typedPort ?? (scheme === 'http' ? DEFAULT_HTTP_PORT : null);
  return `${scheme}://${host}${port ? `:${Number(port)}` : ''}${path}`;
}
