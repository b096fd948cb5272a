import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useState } from 'react';

import { Dialog } from './Dialog';

/** Asks before the screen is left, by any means, while `hasChanges`. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));
  return (
    <Dialog
      isVisible={pendingAction !== undefined}
      title="Discard your changes?"
      message="They haven’t been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      onCancel={() => setPendingAction(undefined)}
      onConfirm={() => {
        setPendingAction(undefined);
        if (pendingAction) navigation.dispatch(pendingAction);
      }}
    />
  );
}
