import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import { describeOffsets } from '@/domain/batch-text';
import { useAction } from '@/hooks/useAction';
import { useActionSheet } from '@/hooks/useActionSheet';
import { useApplyOffsets } from '@/hooks/useApplyOffsets';

export function StarterOffsetButton(): ReactElement {
  const { settings } = useServices();
  const navigation = useNavigation();
  const runAction = useAction();
  const showActionSheet = useActionSheet();
  const applyOffsets = useApplyOffsets();

  async function showStarterOffsets(): Promise<void> {
    const starterOffsets = await settings.listStarterOffsets();
    showActionSheet('Example offsets', [
      ...starterOffsets.map(starterOffset => ({
        icon: 'timer-outline' as const,
        label: starterOffset.label,
        detail: describeOffsets(starterOffset),
        onPress: () => applyOffsets(starterOffset),
      })),
      {
        icon: 'create-outline',
        label: 'Edit this list',
        onPress: () => navigation.navigate('StarterOffsets'),
      },
    ]);
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc icon="timer-outline" />}
        title="Use starter offsets"
        detail="Examples only. Check your packet."
        onPress={() => runAction(showStarterOffsets)}
      />
    </RowGroup>
  );
}
