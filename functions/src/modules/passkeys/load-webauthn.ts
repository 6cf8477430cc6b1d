/** Loaded on first use, because its certificate parsers would slow every cold start. */
export function loadWebAuthn() {
  return import('@simplewebauthn/server');
}
