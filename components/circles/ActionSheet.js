import { useTranslation } from 'react-i18next';
import { useCircleMutation } from '../../stores/circles/circleHooks';
import { CIRCLE_ACTION_REQUESTS } from '../../stores/circles/circleActions';
import { useToast } from '../../stores/deviceHooks';
import { MutationSheet } from '../common/MutationSheet';

const DESTRUCTIVE_ACTION_NAMES = ['block', 'remove', 'leave', 'close'];

/**
 * Confirms and runs the action `actionName`, a key of CIRCLE_ACTION_REQUESTS. `target` is
 * `{ circleId, memberId?, name }`, where `name` is that of the member or else of the Circle.
 */
export function ActionSheet({ actionName, target, onClose, onSuccess = onClose }) {
  const { t } = useTranslation('circles', { keyPrefix: `actions.${actionName}` });
  const showToast = useToast();
  const { name } = target;
  const mutation = useCircleMutation({
    buildRequest: () => CIRCLE_ACTION_REQUESTS[actionName](target),
    onSuccess() {
      showToast(t('done', { name }));
      onSuccess();
    },
  });

  return (
    <MutationSheet
      isOpen
      namespace="circles"
      mutation={mutation}
      title={t('title', { name })}
      message={t('message', { name })}
      confirmLabel={t('label')}
      isDestructive={DESTRUCTIVE_ACTION_NAMES.includes(actionName)}
      onClose={onClose}
    />
  );
}
