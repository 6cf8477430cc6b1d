import type { ListenerRegistry } from '../services/listener-registry';
import { createRequiredContext } from './required-context';

export const [ListenersContext, useListeners] =
  createRequiredContext<ListenerRegistry>('ListenersContext');
