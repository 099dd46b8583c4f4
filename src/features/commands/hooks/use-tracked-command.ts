import { CancelledError, useMutation, useQueryClient } from '@tanstack/react-query';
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

function reportFailure(failure: { title: string; message?: string }): void {
  playErrorHaptic();
  showToast({ ...failure, tone: 'danger' });
}

/**
 * Tracks the command that `submitRequest` creates, and reports its outcome even after the caller
 * unmounts. The cache never holds a requested value, so clearing `pendingCommand` is the rollback.
 */
export function useTrackedCommand<Request>(
  submitRequest: (request: Request, commandId: string) => Promise<Command>,
  onSettled?: (command: Command | undefined, error: unknown) => void,
): CommandControl<Request> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  const { mutate, variables, isPending } = useMutation({
    mutationFn: (request: Request) =>
      trackCommand(queryClient, () => submitRequest(request, randomUUID())),
    onSuccess: (command) => {
      if (command.status === 'done') {
        playSuccessHaptic();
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
