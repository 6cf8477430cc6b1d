import type { AppServices } from '../services/app-services';
import { createRequiredContext } from './required-context';

export const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
