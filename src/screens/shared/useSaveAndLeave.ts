import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAsyncAction } from '../../components/hooks/useAsyncAction';
import { useDiscardGuard } from '../../components/overlays/useConfirm';
import { useAppNavigation } from '../routes';

/**
 * Guards a screen that saves and then leaves. Going back is blocked while `save` is pending and
 * asks first while `isDirty`. `save` calls `leave` with the navigation that follows its success.
 */
export function useSaveAndLeave(
  isDirty: boolean,
  save: (leave: (navigate: () => void) => void) => Promise<void>,
): [run: () => void, isSaving: boolean] {
  const navigation = useAppNavigation();
  const guardDiscard = useDiscardGuard(isDirty);
  const isSaved = useRef(false);
  const [run, isSaving] = useAsyncAction(async () => {
    // A native screen stays mounted, and can be tapped, during its exit transition.
    if (!isSaved.current) {
      await save(navigate => {
        isSaved.current = true;
        navigate();
      });
    }
  });

  usePreventRemove(isDirty || isSaving, ({ data }) => {
    const proceed = () => navigation.dispatch(data.action);
    if (isSaved.current) {
      proceed();
    } else if (!isSaving) {
      guardDiscard(proceed);
    }
  });
  return [run, isSaving];
}
