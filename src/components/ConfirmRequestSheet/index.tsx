import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { ConfirmSheet } from '../ConfirmSheet';

interface ConfirmRequestSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'isLoading' | 'error'
> {
  onConfirm: () => Promise<unknown>;
}

/** A ConfirmSheet that shows the progress and the error of its request, and closes on success. */
export function ConfirmRequestSheet({
  onConfirm,
  onClose,
  ...sheetProps
}: ConfirmRequestSheetProps) {
  const request = useMutation({ mutationFn: () => onConfirm() });

  function handleClose() {
    request.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      onClose={handleClose}
      onConfirm={() => request.mutate(undefined, { onSuccess: handleClose })}
      isLoading={request.isPending}
      error={request.error}
    />
  );
}
