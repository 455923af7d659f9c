import { ConfirmationSheet, InlineError } from '../ui';
import { useErrorText } from './useErrorText';

/**
 * A confirmation that runs `mutation`, a result of useMutation, and shows its progress or error.
 * `namespace` holds the text of its error codes.
 */
export function MutationSheet({ mutation, namespace, onClose, children, ...sheetProps }) {
  const getErrorText = useErrorText(namespace);

  function handleClose() {
    if (mutation.isError) mutation.reset();
    onClose();
  }

  return (
    <ConfirmationSheet
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate()}
      onClose={handleClose}
      {...sheetProps}
    >
      {children}
      <InlineError message={mutation.error && getErrorText(mutation.error)} />
    </ConfirmationSheet>
  );
}
