import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Stack';
import { createStyleHook } from '@/contexts/ThemeContext';

export type MarkKind =
  'task' | 'repeat' | 'sowing' | 'window' | 'transplant' | 'today';

export const MARK_LABELS: Record<MarkKind, string> = {
  task: 'Task',
  repeat: 'Repeat',
  sowing: 'Sowing',
  window: 'Window',
  transplant: 'Transplant',
  today: 'Today',
};

/** Each kind has its own shape, so that colour is not the only cue. */
export function Mark({ kind }: { kind: MarkKind }): ReactElement {
  return <View style={useMarkStyles()[kind]} />;
}

export function Legend({
  kinds,
}: {
  kinds: readonly MarkKind[];
}): ReactElement {
  return (
    <Row canWrap gap="md" aria-hidden style={styles.legend}>
      {kinds.map(kind => (
        <Row key={kind} style={styles.item}>
          <Mark kind={kind} />
          <AppText variant="small" color="textSecondary" isCompact>
            {MARK_LABELS[kind]}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { rowGap: 2 }, item: { gap: 5 } });

const useMarkStyles = createStyleHook(colors => ({
  task: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.primary,
  },
  repeat: {
    width: 6,
    height: 6,
    borderRadius: 3,
    borderWidth: 1.25,
    borderColor: colors.primary,
  },
  sowing: { width: 6, height: 6, backgroundColor: colors.borderStrong },
  window: {
    width: 10,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.germination,
  },
  transplant: {
    width: 6,
    height: 6,
    margin: 1,
    backgroundColor: colors.success,
    transform: [{ rotate: '45deg' }],
  },
  today: {
    width: 3,
    height: 12,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
}));
