import type {
  ImportRequest,
  ImportResult,
} from '@book-lovers/core/imports/import-protocol';
import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { LONG_RUNNING_CALL } from '../../../data/api/api-client';
import { useTRPC, useTRPCClient } from '../../../state/connection/trpc';
import { useWheelActions } from '../../../state/wheel/use-wheel-actions';

export type ImportStage = 'importing' | 'syncing';

function useRefreshAfterImport(): () => Promise<unknown> {
  const trpc = useTRPC();
  const queryClient = useQueryClient();
  const { syncNow } = useWheelActions();
  return () =>
    Promise.all([
      syncNow(),
      queryClient.invalidateQueries(trpc.imports.listImports.queryFilter()),
    ]);
}

export function useImportBooks(): {
  mutation: UseMutationResult<ImportResult, Error, ImportRequest>;
  stage: ImportStage;
} {
  const api = useTRPCClient();
  const refreshAfterImport = useRefreshAfterImport();
  const [stage, setStage] = useState<ImportStage>('importing');
  const mutation = useMutation({
    async mutationFn(request: ImportRequest) {
      setStage('importing');
      const result = await api.imports.importBooks.mutate(
        request,
        LONG_RUNNING_CALL,
      );
      setStage('syncing');
      await refreshAfterImport();
      return result;
    },
  });
  return { mutation, stage };
}

export function useUndoImport(
  importId: string,
): UseMutationResult<{ removedCount: number }, Error, void> {
  const api = useTRPCClient();
  const { syncNow } = useWheelActions();
  const refreshAfterImport = useRefreshAfterImport();
  return useMutation({
    async mutationFn() {
      // The server keeps an edited entry only if it has received the edit.
      await syncNow();
      return api.imports.undoImport.mutate({ importId }, LONG_RUNNING_CALL);
    },
    onSuccess: refreshAfterImport,
  });
}
