import type { ApiRouter } from '@liftgate/functions/src/api/router';
import type { inferRouterOutputs } from '@trpc/server';
import { createTRPCContext } from '@trpc/tanstack-react-query';

export type ApiOutputs = inferRouterOutputs<ApiRouter>;

export const { TRPCProvider: ApiProvider, useTRPC: useApi } = createTRPCContext<ApiRouter>();
