import path from 'node:path';

import { buildFunctions } from './build-package';

const outputDirectory = path.resolve(import.meta.dirname, '../dist');
await buildFunctions(outputDirectory);
console.log(`Built ${outputDirectory}`);
