// React Native's `URL` does not validate, so the address is matched here.
const URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(?::(\d{1,5}))?((?:\/[\w.~%-]*)*)$/i;

const LOOPBACK_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

const MAX_PORT = 65_535;

export type ServerUrlError = 'empty' | 'invalid' | 'insecure';

export type ServerUrlResult = { ok: true; url: string } | { ok: false; reason: ServerUrlError };

/** Requires HTTPS except on loopback. Adds a missing scheme and drops trailing slashes. */
export function parseServerUrl(text: string): ServerUrlResult {
  if (text.trim() === '') {
    return { ok: false, reason: 'empty' };
  }
  const [, typedScheme, typedHost, port, path = ''] = URL_PATTERN.exec(text.trim()) ?? [];
  if (!typedHost || Number(port) > MAX_PORT) {
    return { ok: false, reason: 'invalid' };
  }
  const host = typedHost.toLowerCase();
  const isLoopback = LOOPBACK_PATTERN.test(host);
  const scheme = typedScheme?.toLowerCase() ?? (isLoopback ? 'http' : 'https');
  if (scheme === 'http' && !isLoopback) {
    return { ok: false, reason: 'insecure' };
  }
  const authority = port ? `${host}:${port}` : host;
  return { ok: true, url: `${scheme}://${authority}${path.replace(/\/+$/, '')}` };
}
