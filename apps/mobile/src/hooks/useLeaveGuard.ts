import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useDialog } from '../components/common/Dialog';

/** Asks before a form with unsaved typing is left. Call the returned function after saving, before navigating away. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const released = useRef(false);

  usePreventRemove(unsaved, ({ data }) => {
    const answer = released.current
      ? Promise.resolve(true)
      : confirm({
          title: 'Discard your changes?',
          message: 'What you entered here has not been saved.',
          action: 'Discard',
          cancel: 'Keep editing',
          destructive: true,
        });
    void answer.then((leave) => leave && navigation.dispatch(data.action));
  });

  return () => {
    released.current = true;
  };
}
