import {useRef, type ReactElement} from 'react';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';
import {ProBadge} from './ProBadge';
import {Sheet, type SheetProps} from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Displays the Pro badge. `onPress` still enforces the plan. */
  isLocked?: boolean;
  onPress(): void;
}

interface ActionSheetProps extends Pick<
  SheetProps,
  'title' | 'isOpen' | 'onClose'
> {
  actions: SheetAction[];
}

/** Runs the chosen action after dismissal, so it may present a picker. */
export function ActionSheet({
  actions,
  ...sheetProps
}: ActionSheetProps): ReactElement {
  const chosenActionRef = useRef<SheetAction | null>(null);

  function runChosenAction(): void {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} onDismissed={runChosenAction}>
      {actions.map(action => (
        <ListRow
          key={action.label}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          isDestructive={action.isDestructive}
          trailing={action.isLocked && <ProBadge />}
          onPress={() => {
            chosenActionRef.current = action;
            sheetProps.onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
