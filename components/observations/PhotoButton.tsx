import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/contexts/ServicesContext';
import { createStyleHook } from '@/contexts/ThemeContext';
import { toLocalDate } from '@/domain/dates';
import { RADIUS } from '@/theme/layout';
import type { Observation } from '@/types/records';

import { Photo } from './Photo';

/** A thumbnail that opens the viewer. Empty when the observation has no photo. */
export function PhotoButton({
  observation,
}: {
  observation: Observation;
}): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { id, batchId, photoPath, observedAt } = observation;
  if (!photoPath) return null;
  return (
    <Touchable
      label={`View photo from ${formatter.formatLongDate(toLocalDate(observedAt))}`}
      onPress={() =>
        navigation.navigate('PhotoViewer', { batchId, observationId: id })
      }
      style={styles.button}
    >
      <Photo path={photoPath} style={styles.photo} />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: { marginVertical: 10 },
  photo: {
    width: 52,
    height: 52,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
