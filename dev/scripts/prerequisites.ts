import which from 'which';

// A full browser also renders its own window for every context, so the headless shell is faster.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function requireEmulatorPrerequisites(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error('firebase is not on PATH. Install it: npm install --global firebase-tools');
  }
  if (!which.sync('java', { nothrow: true })) {
    throw new Error('java is not on PATH. The Firestore emulator needs a Java runtime.');
  }
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
