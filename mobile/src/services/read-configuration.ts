import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';

interface Configuration {
  apiUrl: string;
  firebase: FirebaseOptions;
}

/** Reads the variables that app.config.ts copied from the build's environment. */
export function readConfiguration(): Configuration {
  const environment: Record<string, unknown> = Constants.expoConfig?.extra?.environment ?? {};
  const missingNames: string[] = [];

  function readVariable(name: string): string {
    const value = environment[name];
    if (typeof value === 'string' && value.trim() !== '') return value.trim();
    missingNames.push(name);
    return '';
  }

  const configuration = {
    apiUrl: readVariable('API_URL').replace(/\/+$/, ''),
    firebase: {
      apiKey: readVariable('FIREBASE_API_KEY'),
      appId: readVariable('FIREBASE_APP_ID'),
      projectId: readVariable('FIREBASE_PROJECT_ID'),
    },
  };
  if (missingNames.length > 0) {
    throw new Error(
      `The build's environment lacks ${missingNames.join(', ')}. See mobile/.env.example.`,
    );
  }
  return configuration;
}
