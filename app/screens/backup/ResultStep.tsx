import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { describeCounts } from '@/components/backup/backup-text';
import { Illustration } from '@/components/illustrations/Illustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { RecordCounts } from '@/types/records';

import { useScreenReset } from './useScreenReset';

export function ResultStep({ counts }: { counts: RecordCounts }): ReactElement {
  const navigation = useNavigation();
  const resetScreens = useScreenReset();
  const { key } = useRoute();
  useEffect(() => resetScreens(key), [resetScreens, key]);

  return (
    <>
      <ScrollBody>
        <EmptyState
          illustration={<Illustration scene="tray" />}
          title="Backup restored"
          message={`This phone now has ${describeCounts(counts)}.`}
        />
      </ScrollBody>
      <Footer>
        <Button label="Go to Today" onPress={() => navigation.goBack()} />
      </Footer>
    </>
  );
}
