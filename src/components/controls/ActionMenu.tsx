import type {ReactNode} from 'react';
import type {IconComponent} from './Icon';
import {ListGroup} from './ListGroup';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon?: IconComponent;
  destructive?: boolean;
  disabled?: boolean;
  onPress(): void;
}

interface ActionMenuProps {
  visible?: boolean;
  title: string;
  subtitle?: string;
  /** `false` entries are skipped, so an action can be conditional. */
  actions: (MenuAction | false)[];
  onClose(): void;
  /** Shown above the actions. */
  children?: ReactNode;
}

/** A sheet of actions that closes before it runs the chosen one. */
export function ActionMenu({actions, children, ...sheet}: ActionMenuProps) {
  return (
    <Sheet {...sheet}>
      {children}
      <ListGroup>
        {actions
          .filter(action => action !== false)
          .map(({label, description, onPress, ...row}) => (
            <ListRow
              key={label}
              {...row}
              title={label}
              subtitle={description}
              onPress={() => {
                sheet.onClose();
                onPress();
              }}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
