import { type ReactElement, useRef } from 'react';
import type { IconSource } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  isVisible: boolean;
  onClose: () => void;
}

/** Runs the chosen action after the sheet has closed, so that the action can open another modal. */
export function ActionSheet({ title, actions, isVisible, onClose }: ActionSheetProps): ReactElement {
  const chosenAction = useRef<SheetAction | null>(null);

  function runChosenAction(): void {
    chosenAction.current?.onPress();
    chosenAction.current = null;
  }

  return (
    <Sheet title={title} isVisible={isVisible} onClose={onClose} onHidden={runChosenAction}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => {
              chosenAction.current = action;
              onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
