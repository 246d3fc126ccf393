import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirm } from '@/stores/dialog.store';

const DEFAULT_PROMPT = { title: 'Discard changes?', message: 'What you entered here won’t be saved.' };

/** Asks before the screen closes while `isDirty`; call `allowLeave` before navigating away after a save. */
export function useDiscardGuard(isDirty: boolean, prompt = DEFAULT_PROMPT) {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({ ...prompt, confirmLabel: 'Discard', cancelLabel: 'Keep editing', destructive: true }).then(
      (isConfirmed) => {
        if (isConfirmed) navigation.dispatch(data.action);
      },
    );
  });

  const allowLeave = () => {
    isLeaveAllowed.current = true;
  };

  return { allowLeave };
}
