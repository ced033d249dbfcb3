import { ChoiceDialog } from '@/components/modals/ChoiceDialog';
import { SeasonNameDialog } from '@/components/seasons/SeasonNameDialog';
import { useOverlay } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { formatBatchCount } from '@/domain/text';
import type { Season } from '@/types/records';

import { useActionSheet } from './useActionSheet';

const ARCHIVE_EFFECTS =
  'Archiving makes the season read-only and stops its reminders. You can restore it at any time.';

interface SeasonActions {
  createSeason: () => Promise<void>;
  showSeasonMenu: (season: Season) => void;
}

export function useSeasonActions(): SeasonActions {
  const { seasons } = useServices();
  const showOverlay = useOverlay();
  const showActionSheet = useActionSheet();
  const { showToast } = useToast();

  async function createSeason(): Promise<void> {
    const initialName = await seasons.suggestSeasonName();
    const name = await showOverlay<string>(close => (
      <SeasonNameDialog
        title="New season"
        message="New batches go into this season. The current one stays open."
        saveLabel="Start season"
        initialName={initialName}
        onSave={newName => seasons.createSeason(newName)}
        onClose={close}
      />
    ));
    if (name) showToast({ message: `${name} is now active` });
  }

  function renameSeason(season: Season): Promise<string | null> {
    return showOverlay<string>(close => (
      <SeasonNameDialog
        title="Rename season"
        saveLabel="Save name"
        initialName={season.name}
        onSave={name => seasons.renameSeason(season.id, name)}
        onClose={close}
      />
    ));
  }

  async function archiveSeason(season: Season): Promise<void> {
    const unfinishedCount = await seasons.countUnfinishedBatches(season.id);
    const unfinishedText = `${formatBatchCount(unfinishedCount)} ${unfinishedCount === 1 ? 'is' : 'are'} unfinished.`;
    const canKeepOpen = unfinishedCount > 0 && season.isActive;
    const choice = await showOverlay<'archive' | 'keepOpen'>(close => (
      <ChoiceDialog
        icon="archive-outline"
        title={`Archive ${season.name}?`}
        message={
          unfinishedCount > 0
            ? `${unfinishedText} ${ARCHIVE_EFFECTS}`
            : ARCHIVE_EFFECTS
        }
        choices={[
          { value: 'archive', label: 'Archive season', variant: 'primary' },
          ...(canKeepOpen
            ? [
                {
                  value: 'keepOpen',
                  label: 'Keep open, start a new one',
                  variant: 'secondary',
                } as const,
              ]
            : []),
        ]}
        onClose={close}
      />
    ));
    if (choice === 'keepOpen') await createSeason();
    if (choice !== 'archive') return;
    await seasons.archiveSeason(season.id);
    showToast({
      message: `${season.name} archived. New batches go into ${(await seasons.getActiveSeason()).name}.`,
    });
  }

  function showSeasonMenu(season: Season): void {
    const isOpen = season.archivedAt === null;
    const activateSeason = async (): Promise<void> => {
      await (isOpen
        ? seasons.activateSeason(season.id)
        : seasons.restoreSeason(season.id));
      showToast({ message: `${season.name} is now active` });
    };
    showActionSheet(season.name, [
      isOpen &&
        !season.isActive && {
          icon: 'star-outline',
          label: 'Make active',
          onPress: activateSeason,
        },
      !isOpen && {
        icon: 'lock-open-outline',
        label: 'Restore',
        detail: 'Makes it editable and active again',
        onPress: activateSeason,
      },
      {
        icon: 'create-outline',
        label: 'Rename',
        onPress: () => renameSeason(season),
      },
      isOpen && {
        icon: 'archive-outline',
        label: 'Archive',
        onPress: () => archiveSeason(season),
      },
    ]);
  }

  return { createSeason, showSeasonMenu };
}
