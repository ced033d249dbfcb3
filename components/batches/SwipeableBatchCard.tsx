import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/contexts/ThemeContext';
import type { BatchListItem } from '@/domain/batch-list';
import { useAction } from '@/hooks/useAction';
import { useBatchActions } from '@/hooks/useBatchActions';
import { TONES, type Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';

import { BatchCard } from './BatchCard';

/** A swipe only reveals the buttons. Batch Detail's menu has the same actions. */
export const SwipeableBatchCard = memo(function SwipeableBatchCard({
  item,
}: {
  item: BatchListItem;
}): ReactElement {
  const colors = useColors();
  const navigation = useNavigation();
  const runAction = useAction();
  const { toggleArchived, deleteBatch } = useBatchActions();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useRecyclingState(false, [item.batch.id]);
  const { batch } = item;

  // The list recycles this view for other batches. Only close() turns off the
  // gesture that takes taps from an open row.
  useEffect(() => {
    if (!isOpen) return undefined;
    const methods = swipeable.current;
    return () => {
      methods?.reset();
      methods?.close();
    };
  }, [isOpen]);

  function renderAction(
    label: string,
    icon: IconName,
    tone: Tone,
    action: () => Promise<unknown>
  ): ReactElement {
    const { background, foreground } = TONES[tone];
    return (
      <Touchable
        label={`${label} ${batch.variety}`}
        onPress={() => {
          swipeable.current?.close();
          runAction(action);
        }}
        style={[styles.action, { backgroundColor: colors[background] }]}
      >
        <Icon name={icon} size={22} color={foreground} />
        <AppText variant="smallStrong" color={foreground} isCompact>
          {label}
        </AppText>
      </Touchable>
    );
  }

  function renderActions(): ReactElement {
    return (
      <View style={styles.actions}>
        {isOpen && (
          <>
            {renderAction(
              batch.archived ? 'Unarchive' : 'Archive',
              'archive-outline',
              'primary',
              () => toggleArchived(batch)
            )}
            {renderAction('Delete', 'trash-outline', 'danger', () =>
              deleteBatch(batch)
            )}
          </>
        )}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}

      enabled={!item.isReadOnly}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      containerStyle={styles.container}
    >
      <BatchCard
        item={item}
        // A tap on an open row only closes it.
        onPress={() => {
          if (!isOpen)
            navigation.navigate('BatchDetail', { batchId: batch.id });
        }}
      />
    </ReanimatedSwipeable>
  );
});

const ACTION_WIDTH = 82;

const styles = StyleSheet.create({
  container: { marginBottom: 10 },
  // The width is fixed because it is measured before the buttons are rendered.
  actions: {
    width: 2 * (ACTION_WIDTH + SPACING.sm),
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
