import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import {
  useFormatter,
  usePlatform,
  useServices,
} from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useDatePicker } from '@/hooks/useDatePicker';
import { useQuery } from '@/hooks/useQuery';
import { SPACING } from '@/theme/layout';
import type { NotificationPermission } from '@/types/notifications';
import type { TimeOfDay } from '@/types/records';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const PERMISSION_TEXTS: Record<NotificationPermission, string> = {
  granted: 'Allowed in your phone’s settings',
  denied: 'Off in your phone’s settings',
  undetermined: 'Not allowed yet. Tap to allow.',
};

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { settings, reminders } = useServices();
  const platform = usePlatform();
  const formatter = useFormatter();
  const runAction = useAction();
  const { pickTime } = useDatePicker();
  const query = useQuery(async () => ({
    reminderTime: await settings.getReminderDefaultTime(),
    appearance: await settings.getAppearance(),
    permission: await platform.notifications.getPermission(),
  }));

  async function changeReminderTime(currentTime: TimeOfDay): Promise<void> {
    const time = await pickTime('Default reminder time', currentTime);
    if (time) await settings.setReminderDefaultTime(time);
  }

  return (
    <Screen title="Settings">
      <QueryContent query={query}>
        {({ reminderTime, appearance, permission }) => (
          <ScrollBody>
            <SectionHeader title="Your records" />
            <RowGroup>
              <ListRow
                leading={
                  <IconDisc icon="archive-outline" tone="success" size={36} />
                }
                title="Backup & Export"
                detail="Back up, restore and use spreadsheets"
                onPress={() => navigation.navigate('Backup')}
              />
              <ListRow
                leading={
                  <IconDisc icon="timer-outline" tone="germination" size={36} />
                }
                title="Starter offsets"
                detail="Example windows and transplant days"
                onPress={() => navigation.navigate('StarterOffsets')}
              />
            </RowGroup>

            <SectionHeader title="Reminders" />
            <RowGroup>
              <ListRow
                leading={<IconDisc icon="alarm-outline" size={36} />}
                title="Default time"
                detail={`New tasks are due at ${formatter.formatTimeOfDay(reminderTime)}`}
                onPress={() =>
                  runAction(() => changeReminderTime(reminderTime))
                }
              />
              <ListRow
                leading={
                  <IconDisc
                    icon={
                      permission === 'granted'
                        ? 'notifications-outline'
                        : 'notifications-off-outline'
                    }
                    tone={permission === 'granted' ? 'success' : 'neutral'}
                    size={36}
                  />
                }
                title="Notifications"
                detail={PERMISSION_TEXTS[permission]}
                onPress={() =>
                  runAction(() =>
                    permission === 'granted'
                      ? platform.openSystemSettings()
                      : reminders.enableReminders()
                  )
                }
              />
            </RowGroup>

            <SectionHeader title="Appearance" />
            <SegmentedControl
              label="Appearance"
              options={APPEARANCE_OPTIONS}
              value={appearance}
              onChange={value => runAction(() => settings.setAppearance(value))}
            />

            <SectionHeader title="About" />
            <RowGroup>
              <ListRow
                leading={<IconDisc icon="help-circle-outline" size={36} />}
                title="Help"
                onPress={() => navigation.navigate('Help')}
              />
              <ListRow
                leading={<IconDisc icon="shield-checkmark-outline" size={36} />}
                title="Legal"
                onPress={() => navigation.navigate('Legal')}
              />
            </RowGroup>
            <AppText
              variant="caption"
              color="textSecondary"
              isCentered
              style={styles.version}
            >
              {`Sowbook ${platform.appVersion}`}
            </AppText>
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { marginTop: SPACING.xl } });
