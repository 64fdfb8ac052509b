import { useQuery } from '@tanstack/react-query';
import type { ApiOutputs } from '../../data/api/api-client';
import { useTRPC } from '../connection/trpc';

/** Undefined until the server has answered. */
export function usePublicConfig():
  ApiOutputs['auth']['getPublicConfig'] | undefined {
  return useQuery(useTRPC().auth.getPublicConfig.queryOptions()).data;
}
