import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ListRow } from '../list/ListRow';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
}

/** Closes itself, then runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} isPadded={false}>
      {actions.map(({ label, description, icon, onPress, isDestructive, isDisabled }) => (
        <ListRow
          key={label}
          variant="plain"
          leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} size={32} />}
          title={label}
          titleTone={isDestructive ? 'danger' : undefined}
          subtitle={description}
          isDisabled={isDisabled}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
