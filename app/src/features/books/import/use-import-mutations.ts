import {
  MAX_REPLACED_IMPORT_COUNT,
  type ImportRequest,
  type ImportResult,
  type UndoResult,
} from '@book-lovers/core/imports/import-protocol';
import { formatCount } from '@book-lovers/core/text/format-count';
import { useNavigation } from '@react-navigation/native';
import {
  useMutation,
  useMutationState,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { LONG_RUNNING_CALL } from '../../../data/api/api-client';
import { classifyApiError, getErrorMessage } from '../../../data/api/api-error';
import { useDevices } from '../../../devices/devices-context';
import { useTRPC, useTRPCClient } from '../../../state/connection/trpc';
import { useSyncWheel } from '../../../state/wheel/use-wheel';
import { useShowToast } from '../../../ui/overlays/toast';

const IMPORT_MUTATION_KEY = ['importBooks'];

export type ImportStage = 'importing' | 'syncing';

export type RequestContents = Pick<
  ImportRequest,
  'fileName' | 'shouldFillIn' | 'entries'
>;

interface Submission {
  request: RequestContents;
  /** Sentences about what the reader left out of the file. */
  omissions: string[];
}

export interface CompletedImport extends Submission {
  result: ImportResult;
}

/** The attempts to import one file. Each replaces the earlier ones on the server. */
export interface ImportAttempts {
  /** Null while no attempt is running. */
  stage: ImportStage | null;
  error: Error | null;
  submit: (submission: Submission, onSuccess?: () => void) => void;
  /** Forgets the attempts, before another file is chosen. */
  reset: () => void;
}

/** Without a reply, the server may or may not have saved the import. */
export function getImportErrorMessage(error: Error): string {
  return classifyApiError(error) === 'offline'
    ? `${getErrorMessage(error)} Nothing will be added twice.`
    : getErrorMessage(error);
}

function useRefreshAfterImport(): () => Promise<unknown> {
  const trpc = useTRPC();
  const queryClient = useQueryClient();
  const syncWheel = useSyncWheel();
  return () =>
    Promise.all([
      syncWheel(),
      queryClient.invalidateQueries(trpc.imports.listImports.queryFilter()),
    ]);
}

export function useImportAttempts(
  onImported: (completedImport: CompletedImport) => void,
): ImportAttempts {
  const api = useTRPCClient();
  const navigation = useNavigation();
  const { createUuid } = useDevices();
  const showToast = useShowToast();
  const syncWheel = useSyncWheel();
  const refreshAfterImport = useRefreshAfterImport();
  const [stage, setStage] = useState<ImportStage>('importing');
  const latestAttempt = useRef<{
    request: RequestContents;
    importIds: string[];
  }>(null);

  /** A retry keeps its id. An edited request takes a new one, and lists the old ones. */
  function assignIds(request: RequestContents): ImportRequest {
    const previousIds = latestAttempt.current?.importIds ?? [];
    const isRetry = latestAttempt.current?.request === request;
    const importIds = isRetry
      ? previousIds
      : [createUuid(), ...previousIds.slice(0, MAX_REPLACED_IMPORT_COUNT)];
    latestAttempt.current = { request, importIds };
    const [importId = '', ...replacedImportIds] = importIds;
    return { ...request, importId, replacedImportIds };
  }

  /** An import continues after Back, so its outcome follows the member. */
  function reportIfAway(message: string, actionLabel?: string): void {
    if (!navigation.isFocused()) {
      showToast({
        key: 'import',
        message,
        shouldSurviveNavigation: true,
        action: actionLabel
          ? { label: actionLabel, onPress: () => navigation.navigate('Import') }
          : undefined,
      });
    }
  }

  const mutation = useMutation({
    mutationKey: IMPORT_MUTATION_KEY,
    async mutationFn({ request }: Submission) {
      setStage('importing');
      // The server must have the queued changes, such as a private book, first.
      await syncWheel();
      const result = await api.imports.importBooks.mutate(
        assignIds(request),
        LONG_RUNNING_CALL,
      );
      setStage('syncing');
      await refreshAfterImport();
      return result;
    },
    onSuccess(result, submission) {
      reportIfAway(
        `Import finished. ${formatCount(result.addedCount, 'book')} added.`,
      );
      onImported({ ...submission, result });
    },
    onError() {
      reportIfAway('Your import was interrupted.', 'See why');
    },
  });

  return {
    stage: mutation.isPending ? stage : null,
    error: mutation.error,
    submit: (submission, onSuccess) =>
      mutation.mutate(submission, { onSuccess }),
    reset() {
      latestAttempt.current = null;
      mutation.reset();
    },
  };
}

/** Describes the latest attempt if it failed, even on a screen that has since closed. */
export function useLatestImportFailure(): string | null {
  const attempt = useMutationState({
    filters: { mutationKey: IMPORT_MUTATION_KEY },
  }).at(-1);
  if (!attempt?.error) {
    return null;
  }
  const { fileName } = (attempt.variables as Submission).request;
  return `Your import of ${fileName} was interrupted. ${getImportErrorMessage(attempt.error)}`;
}

export function useUndoImport(
  importId: string,
): UseMutationResult<UndoResult, Error, void> {
  const api = useTRPCClient();
  const syncWheel = useSyncWheel();
  const refreshAfterImport = useRefreshAfterImport();
  return useMutation({
    async mutationFn() {
      // The server keeps an edited entry only if it has received the edit.
      await syncWheel();
      return api.imports.undoImport.mutate({ importId }, LONG_RUNNING_CALL);
    },
    onSuccess: refreshAfterImport,
  });
}
