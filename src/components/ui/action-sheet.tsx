import { View } from 'react-native';

import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { ListRow } from './list-row';
import { Sheet } from './sheet';
import type { SheetVisibilityProps } from './sheet-modal';

export type SheetAction = {
  label: string;
  description?: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
};

type ActionSheetProps = SheetVisibilityProps & { title: string; actions: readonly SheetAction[] };

/** A menu. `onClose` is called before an action's `onPress`, which may open another sheet. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  function runAction(action: SheetAction) {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            leading={
              <IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'neutral'} />
            }
            isDestructive={action.isDestructive}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
