import type { ReactElement } from 'react';

import { Illustration } from '@/components/illustrations/Illustration';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollBody } from '@/components/ui/ScrollBody';

export function FileStep(): ReactElement {
  return (
    <ScrollBody>
      <EmptyState
        illustration={<Illustration scene="search" size={140} />}
        title="Find your backup"
        message="Look for a .zip file whose name starts with “sowbook-backup”."
      />
      <RowGroup>
        <ListRow
          title="It’s checked first"
          detail="You see what’s in it before anything changes."
          leading={
            <IconDisc
              icon="shield-checkmark-outline"
              tone="success"
              size={36}
            />
          }
        />
        <ListRow
          title="It replaces everything"
          detail="A backup isn’t merged with the records on this phone."
          leading={
            <IconDisc icon="swap-horizontal" tone="germination" size={36} />
          }
        />
      </RowGroup>
    </ScrollBody>
  );
}
