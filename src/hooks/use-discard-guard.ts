import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirm } from '@/stores/dialog.store';

interface DiscardOptions {
  title?: string;
  message?: string;
  /** Deletes a stored draft. An unmount must not: Android unmounts the app when it destroys or recreates the activity. */
  onDiscard?: () => void;
}

/** Asks before the screen closes while `isDirty`; call `allowLeave` before navigating away after a save. */
export function useDiscardGuard(isDirty: boolean, options: DiscardOptions = {}) {
  const {
    title = 'Discard changes?',
    message = 'What you entered here won’t be saved.',
    onDiscard,
  } = options;
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({
      title,
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    }).then((isConfirmed) => {
      if (!isConfirmed) return;
      onDiscard?.();
      navigation.dispatch(data.action);
    });
  });

  const allowLeave = () => {
    isLeaveAllowed.current = true;
  };

  return { allowLeave };
}
