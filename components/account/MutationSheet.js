import { useErrorText } from '../common/useErrorText';
import { ConfirmationSheet, InlineError } from '../ui';

/** A confirmation that runs `mutation`, a result of useMutation, and shows its progress or error. */
export function MutationSheet({ mutation, onClose, children, ...sheetProps }) {
  const getErrorText = useErrorText('account');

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
