/** Describes `error` for a log without its message, which can quote an address or an email. */
export function describeError(error: unknown) {
  if (!(error instanceof Error)) return { name: typeof error };
  return {
    name: error.name,
    code: 'code' in error ? String(error.code) : null,
    stackFrames: error.stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [],
  };
}
