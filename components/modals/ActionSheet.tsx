import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';

import { BottomSheet } from './BottomSheet';

export interface SheetAction {
  icon: IconName;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  /** Runs after the sheet closes. A rejection is shown in a toast. */
  onPress: () => unknown;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: (action: SheetAction | null) => void;
}

export function ActionSheet({
  title,
  actions,
  onClose,
}: ActionSheetProps): ReactElement {
  return (
    <BottomSheet title={title} onDismiss={() => onClose(null)}>
      <ScrollView>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            title={action.label}
            detail={action.detail}
            titleColor={action.isDestructive ? 'dangerText' : 'text'}
            leading={
              <IconDisc
                icon={action.icon}
                tone={action.isDestructive ? 'danger' : 'primary'}
                size={36}
              />
            }
            accessory={null}
            onPress={() => onClose(action)}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
