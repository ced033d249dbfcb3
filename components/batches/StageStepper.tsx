import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useFormatter } from '@/contexts/ServicesContext';
import { createStyleHook } from '@/contexts/ThemeContext';
import { calculateBatchDates, hasWindow } from '@/domain/batch-dates';
import type { BatchSummary } from '@/domain/batch-summary';
import { joinLabelParts } from '@/domain/text';
import { RADIUS, SPACING } from '@/theme/layout';

const CIRCLE_SIZE = 32;

interface Stage {
  label: string;
  icon: IconName;
  dateText: string | null;
}

/** -1 before sowing. */
function getCurrentStageIndex({
  batch,
  status,
  dayNumber,
}: BatchSummary): number {
  if (status === 'done') return 3;
  if (status === 'ready') return 2;
  if (status === 'germinating') return 1;
  if (dayNumber === null || dayNumber < 0) return -1;
  return hasWindow(batch) && dayNumber >= batch.germStartDays ? 1 : 0;
}

/** The four stages of a batch with their dates, on the hero surface. */
export function StageStepper({
  summary,
}: {
  summary: BatchSummary;
}): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { sowDate } = summary.batch;
  const { window, transplantDate } = calculateBatchDates(summary.batch);
  const currentIndex = getCurrentStageIndex(summary);
  const stages: Stage[] = [
    {
      label: 'Sown',
      icon: 'arrow-down',
      dateText: sowDate && formatter.formatShortDate(sowDate),
    },
    {
      label: 'Window',
      icon: 'leaf',
      dateText:
        window && formatter.formatDateRange(window.startDate, window.endDate),
    },
    {
      label: 'Transplant',
      icon: 'flag',
      dateText: transplantDate && formatter.formatShortDate(transplantDate),
    },
    { label: 'Done', icon: 'checkmark-done', dateText: null },
  ];

  return (
    <View style={styles.stepper}>
      {stages.map(({ label, icon, dateText }, index) => {
        const isCurrent = index === currentIndex;
        const isPassed = index < currentIndex;
        return (
          <View
            key={label}
            accessible
            aria-label={joinLabelParts([
              label,
              dateText,
              isCurrent && 'current stage',
            ])}
            style={styles.stage}
          >
            <View style={styles.track}>
              <View style={[styles.link, index > 0 && styles.visibleLink]} />
              <View
                style={[
                  styles.circle,
                  isPassed && styles.passedCircle,
                  isCurrent && styles.currentCircle,
                ]}
              >
                {index <= currentIndex && (
                  <Icon
                    name={isCurrent ? icon : 'checkmark'}
                    size={16}
                    color="onGermination"
                  />
                )}
              </View>
              <View
                style={[
                  styles.link,
                  index < stages.length - 1 && styles.visibleLink,
                ]}
              />
            </View>
            <AppText
              variant="smallStrong"
              color="onHero"
              maxFontSizeMultiplier={1}
              isCentered
            >
              {label}
            </AppText>
            {dateText && (
              <AppText
                variant="small"
                color="onHeroSecondary"
                isCompact
                isCentered
              >
                {dateText.replace(' – ', ' –\n')}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  stepper: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  stage: { flex: 1, alignItems: 'center' },
  track: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 6,
  },
  link: { flex: 1, height: 2 },
  visibleLink: { backgroundColor: colors.heroTrack },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.heroTrack,
  },
  passedCircle: { borderColor: colors.onHero, backgroundColor: colors.onHero },
  currentCircle: {
    borderColor: colors.germination,
    backgroundColor: colors.germination,
  },
}));
