import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Seed } from '@/components/illustrations/Seed';
import { Sprout } from '@/components/illustrations/Sprout';
import { Photo } from '@/components/observations/Photo';
import { useColors } from '@/contexts/ThemeContext';
import type { BatchListItem } from '@/domain/batch-list';
import { RADIUS } from '@/theme/layout';

const SIZE = 48;

/** The latest photo, or a drawn sprout or seed. */
export function BatchThumbnail({
  item,
}: {
  item: BatchListItem;
}): ReactElement {
  const colors = useColors();
  if (item.latestPhotoPath)
    return <Photo path={item.latestPhotoPath} style={styles.square} />;
  return (
    <View
      aria-hidden
      style={[
        styles.square,
        {
          backgroundColor: item.hasSprouts
            ? colors.successTint
            : colors.primaryTint,
        },
      ]}
    >
      <Svg width={SIZE} height={SIZE}>
        {item.hasSprouts ? (
          <Sprout x={23} y={37} scale={0.62} />
        ) : (
          <Seed x={24} y={24} scale={1} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: SIZE, height: SIZE, borderRadius: RADIUS.input },
});
