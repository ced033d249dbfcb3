import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { useFormatter } from '@/contexts/ServicesContext';
import { createStyleHook } from '@/contexts/ThemeContext';
import { toLocalDate } from '@/domain/dates';
import { calculateObservationDay } from '@/domain/germination';
import { formatInteger, joinDetails } from '@/domain/text';
import type { BatchDetail } from '@/services/batch-query.service';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import type { Observation } from '@/types/records';

import { describeObservation } from './observation-text';
import { Photo } from './Photo';

interface PhotoGalleryProps {
  detail: BatchDetail;
  initialObservationId: string;
}

/** A batch's photos, oldest first, with pinch to zoom. The arrows do what a swipe does. */
export function PhotoGallery({
  detail,
  initialObservationId,
}: PhotoGalleryProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { width, height } = useWindowDimensions();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  const { batch } = detail.summary;
  const photos = useMemo(
    () =>
      detail.observations.filter(
        (item): item is Observation & { photoPath: string } =>
          item.photoPath !== null
      ),
    [detail]
  );
  const initialIndex = Math.max(
    0,
    photos.findIndex(photo => photo.id === initialObservationId)
  );
  const [index, setIndex] = useState(initialIndex);
  const gallery = useRef<GalleryRefType>(null);
  const currentPhoto = photos[index];

  function describePhoto(photo: Observation): string {
    const dayNumber = calculateObservationDay(batch, photo);
    return joinDetails(
      dayNumber !== null && dayNumber >= 0 && `Day ${dayNumber}`,
      `${formatInteger(photo.sproutedCount)} of ${formatInteger(batch.seedQuantity)} sprouted`
    );
  }

  function showPhoto(newIndex: number): void {
    gallery.current?.setIndex(newIndex);
    setIndex(newIndex);
  }

  return (
    <>
      <Gallery
        ref={gallery}
        data={photos}
        initialIndex={initialIndex}
        windowSize={3}
        keyExtractor={photo => photo.id}
        onIndexChange={setIndex}
        renderItem={photo => (
          <Photo
            path={photo.photoPath}
            accessibilityLabel={`Photo of ${batch.variety}, ${describePhoto(photo)}`}
            contentFit="contain"
            allowDownscaling={false}
            style={{ width, height }}
          />
        )}
      />
      {currentPhoto && (
        <View style={[styles.caption, { paddingBottom }]}>
          <View style={styles.arrow}>
            {index > 0 && (
              <IconButton
                icon="chevron-back"
                label="Previous photo"
                onPress={() => showPhoto(index - 1)}
              />
            )}
          </View>
          <Column isFlexible aria-live="polite">
            <AppText isControl variant="cardTitle" isCentered>
              {describePhoto(currentPhoto)}
            </AppText>
            <AppText
              isControl
              variant="caption"
              color="textSecondary"
              isCentered
              numberOfLines={3}
            >
              {joinDetails(
                `Photo ${index + 1} of ${photos.length}`,
                formatter.formatShortDate(toLocalDate(currentPhoto.observedAt)),
                describeObservation(currentPhoto)
              )}
            </AppText>
          </Column>
          <View style={styles.arrow}>
            {index < photos.length - 1 && (
              <IconButton
                icon="chevron-forward"
                label="Next photo"
                onPress={() => showPhoto(index + 1)}
              />
            )}
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.xs,
    backgroundColor: colors.viewerScrim,
  },
  arrow: { width: MIN_TOUCH_SIZE },
}));
