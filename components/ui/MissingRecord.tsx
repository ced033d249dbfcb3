import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { IconDisc } from './IconDisc';
import { ScrollBody } from './ScrollBody';

/** For a screen whose record was deleted after the link to it was made. */
export function MissingRecord({
  recordName,
}: {
  recordName: string;
}): ReactElement {
  return (
    <ScrollBody>
      <EmptyState
        illustration={
          <IconDisc icon="trash-outline" tone="neutral" size={72} />
        }
        title={`No such ${recordName}`}
        message={`This ${recordName} has been deleted.`}
      />
    </ScrollBody>
  );
}
