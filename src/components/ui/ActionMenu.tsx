import { type ReactNode, useState } from 'react';

import { RowCard } from './Card';
import { CircleButton } from './CircleButton';
import { type IconName, TintedIcon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A header button that opens a sheet of actions. */
export function ActionMenu({ title, actions }: { title: string; actions: MenuAction[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: MenuAction): void {
    setIsOpen(false);
    action.onPress();
  }

  return (
    <>
      <CircleButton label="More actions" icon="ellipsis-horizontal" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RowCard>
            {actions.map((action) => (
              <ListRow
                key={action.label}
                title={action.label}
                titleColor={action.isDestructive ? 'danger' : 'text'}
                leading={<TintedIcon name={action.icon} tone={action.isDestructive ? 'danger' : 'accent'} />}
                onPress={() => runAction(action)}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
