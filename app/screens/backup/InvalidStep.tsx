import type { ReactElement } from 'react';

import { BackupFileHeading } from '@/components/backup/BackupFileHeading';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { InvalidBackup } from '@/services/backup/restore.service';

export function InvalidStep({
  backup: { document, errors },
}: {
  backup: InvalidBackup;
}): ReactElement {
  const unlistedText = errors.describeUnlisted();
  return (
    <ScrollBody gap="md">
      <BackupFileHeading
        icon="alert-circle-outline"
        tone="danger"
        title="This file can’t be restored"
        detail={document.name}
      />
      <Banner
        icon="shield-checkmark"
        message="Nothing on this phone has been changed."
      />
      <RowGroup>
        {errors.messages.map((message, index) => (
          <ListRow
            key={index}
            title={message}
            leading={<Icon name="close-circle" color="dangerText" />}
          />
        ))}
      </RowGroup>
      {unlistedText && (
        <AppText variant="label" color="textSecondary" isCentered>
          {unlistedText}
        </AppText>
      )}
    </ScrollBody>
  );
}
