import {
  CancelledError,
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isNetworkError, isServerError } from '@/api/errors';
import type { Command } from '@/api/generated';
import { showToast } from '@/components/ui';
import { describeCommandFailure } from '@/features/commands/command-failure';
import { trackCommand } from '@/features/commands/track-command';
import { useIsOnline } from '@/lib/connection';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';

export type CommandControl<Request> = {
  sendCommand: (request: Request) => void;
  /** The request in flight. A control shows its value instead of the confirmed one. */
  pendingCommand: Request | undefined;
  isPending: boolean;
  /** True while the app is offline or a request is in flight. */
  isDisabled: boolean;
};

type SubmitRequest<Request> = (request: Request, commandId: string) => Promise<Command>;

function reportFailure(failure: { title: string; message?: string }): void {
  playErrorHaptic();
  showToast({ ...failure, tone: 'danger' });
}

/**
 * Tracks the command that `submitRequest` creates, and reports its outcome even after the caller
 * unmounts. The cache never holds a requested value, so clearing `pendingCommand` is the rollback.
 */
export function useTrackedCommand<Request>(
  submitRequest: SubmitRequest<Request>,
  onSettled?: (command: Command | undefined, error: unknown) => void,
): CommandControl<Request> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  const { mutate, variables, isPending } = useMutation({
    meta: { submitRequest },
    mutationFn: (request: Request) =>
      trackCommand(queryClient, () => submitRequest(request, randomUUID())),
    onSuccess: (command) => {
      if (command.status === 'done') {
        playSuccessHaptic();
      } else if (command.action === 'mode') {
        // The mode is applied regardless, and the error haptic would signal a rollback.
        showToast({ ...describeCommandFailure(command, t), tone: 'danger' });
      } else {
        reportFailure(describeCommandFailure(command, t));
      }
    },
    onSettled,
    onError: (error) => {
      if (error instanceof CancelledError) {
        return;
      }
      const isOutcomeUnknown = isNetworkError(error) || isServerError(error);
      reportFailure({
        title: t(isOutcomeUnknown ? 'commands.unconfirmed' : 'commands.refused'),
        message: getErrorMessage(error),
      });
    },
  });

  return {
    sendCommand: mutate,
    pendingCommand: isPending ? variables : undefined,
    isPending,
    isDisabled: isPending || !isOnline,
  };
}

/** Returns the requests in flight from every `useTrackedCommand(submitRequest)`, mounted or not. */
export function usePendingRequests<Request>(submitRequest: SubmitRequest<Request>): Request[] {
  return useMutationState({
    filters: { status: 'pending', predicate: ({ meta }) => meta?.submitRequest === submitRequest },
    select: ({ state }) => state.variables as Request,
  });
}
