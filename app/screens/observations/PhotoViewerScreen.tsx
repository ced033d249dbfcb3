import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenProps } from '@/app/navigation/routes';
import { PhotoGallery } from '@/components/observations/PhotoGallery';
import { IconButton } from '@/components/ui/IconButton';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { QueryContent } from '@/components/ui/QueryContent';
import { createStyleHook, ThemeProvider } from '@/contexts/ThemeContext';
import { useInitialQuery } from '@/hooks/useQuery';
import { SPACING } from '@/theme/layout';

/** Dark in both themes, so that nothing competes with the photo. */
export function PhotoViewerScreen({
  navigation,
  route: { params },
}: ScreenProps<'PhotoViewer'>): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const query = useInitialQuery(services =>
    services.batchQueries.getBatchDetail(params.batchId)
  );
  return (
    <ThemeProvider appearance="dark">
      <View style={styles.screen}>
        <QueryContent query={query}>
          {detail =>
            detail ? (
              <PhotoGallery
                detail={detail}
                initialObservationId={params.observationId}
              />
            ) : (
              <MissingRecord recordName="batch" />
            )
          }
        </QueryContent>
        <View style={[styles.closeButton, { top }]}>
          <IconButton
            icon="close"
            label="Close"
            isOutlined
            onPress={() => navigation.goBack()}
          />
        </View>
      </View>
    </ThemeProvider>
  );
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
  closeButton: { position: 'absolute', left: SPACING.lg },
}));
