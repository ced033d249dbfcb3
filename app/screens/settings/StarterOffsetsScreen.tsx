import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useServices } from '@/contexts/ServicesContext';
import { describeOffsets } from '@/domain/batch-text';
import { useAction } from '@/hooks/useAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useQuery } from '@/hooks/useQuery';

export function StarterOffsetsScreen({
  navigation,
}: ScreenProps<'StarterOffsets'>): ReactElement {
  const { settings } = useServices();
  const runAction = useAction();
  const requestConfirmation = useConfirmation();
  const query = useQuery(() => settings.listStarterOffsets());

  async function resetStarterOffsets(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'refresh',
      title: 'Reset to the examples?',
      message:
        'Your own starter offsets are removed. Your batches keep their dates.',
      confirmLabel: 'Reset',
      isDestructive: true,
    });
    if (isConfirmed) await settings.resetStarterOffsets();
  }

  return (
    <Screen title="Starter offsets">
      <QueryContent query={query}>
        {starterOffsets => (
          <ScrollBody gap="md">
            <Banner
              icon="information-circle"
              message="These are planning examples, not growing advice. Changing one doesn’t change your batches."
            />
            {starterOffsets.length === 0 ? (
              <AppText color="textSecondary" isCentered>
                No starter offsets. Add your own, or bring back the examples.
              </AppText>
            ) : (
              <RowGroup>
                {starterOffsets.map(starterOffset => (
                  <ListRow
                    key={starterOffset.id}
                    title={starterOffset.label}
                    detail={describeOffsets(starterOffset)}
                    onPress={() =>
                      navigation.navigate('StarterOffsetEditor', {
                        starterOffset,
                      })
                    }
                  />
                ))}
              </RowGroup>
            )}
            <Button
              label="Reset to the examples"
              variant="text"
              onPress={() => runAction(resetStarterOffsets)}
            />
          </ScrollBody>
        )}
      </QueryContent>
      <Footer>
        <Button
          label="Add starter offset"
          icon="add"
          onPress={() => navigation.navigate('StarterOffsetEditor')}
        />
      </Footer>
    </Screen>
  );
}
