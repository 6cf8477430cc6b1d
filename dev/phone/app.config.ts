// Expo transpiles only this file, so importing another TypeScript file needs a loader.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../../mobile/app.config';

const config: ExpoConfig = { ...createAppConfig('../../mobile/assets'), name: 'Liftgate Dev' };

export default config;
