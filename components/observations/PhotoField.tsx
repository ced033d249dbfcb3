import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { ActivityIndicator, View } from 'react-native';

import { FieldRow } from '@/components/forms/FieldRow';
import { FormField } from '@/components/forms/FormField';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { usePlatform, useServices } from '@/contexts/ServicesContext';
import { createStyleHook, useColors } from '@/contexts/ThemeContext';
import type { ObservationFormValues } from '@/domain/schemas/observation-form';
import { useAction } from '@/hooks/useAction';
import { getUserMessage } from '@/services/errors';
import { RADIUS, SPACING } from '@/theme/layout';
import type { PhotoSource } from '@/types/files';

import { Photo } from './Photo';

const SOURCES = [
  { source: 'camera', label: 'Take photo', icon: 'camera-outline' },
  { source: 'library', label: 'Choose photo', icon: 'images-outline' },
] as const;

const DENIAL_MESSAGES: Record<PhotoSource, string> = {
  camera:
    'Sowbook isn’t allowed to use the camera. You can still save without a photo.',
  library:
    'Sowbook isn’t allowed to open your photos. You can still save without one.',
};

interface PhotoFieldProps {
  batchId: string;
  observationId: string | null;
  isPicking: boolean;
  onPickingChange: (isPicking: boolean) => void;
}

export function PhotoField({
  isPicking,
  onPickingChange,
  ...draftIds
}: PhotoFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const platform = usePlatform();
  const runAction = useAction();
  const { observationDrafts } = useServices();
  const { control, getValues } = useFormContext<ObservationFormValues>();
  const {
    field: { value: photoPath, onChange: setPhotoPath },
  } = useController({ control, name: 'photoPath' });

  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function pickPhoto(source: PhotoSource): Promise<void> {
    onPickingChange(true);
    setErrorMessage(undefined);
    try {
      const result = await observationDrafts.pickPhoto(source, {
        ...draftIds,
        values: getValues(),
      });
      setDeniedSource(result.status === 'denied' ? source : null);
      if (result.status === 'picked') setPhotoPath(result.path);
    } catch (error) {
      setErrorMessage(getUserMessage(error));
    }
    onPickingChange(false);
  }

  function renderContent(): ReactElement {
    if (isPicking) {
      return (
        <View style={styles.tile}>
          <ActivityIndicator
            accessible
            accessibilityLabel="Preparing photo"
            color={colors.primary}
          />
        </View>
      );
    }
    if (photoPath) {
      return (
        <>
          <Photo
            path={photoPath}
            accessibilityLabel="Attached photo"
            style={styles.photo}
          />
          <Row canWrap style={styles.buttons}>
            {SOURCES.map(({ source, label }) => (
              <Button
                key={source}
                label={label}
                variant="secondary"
                isSmall
                onPress={() => pickPhoto(source)}
              />
            ))}
            <Button
              label="Remove"
              accessibilityLabel="Remove photo"
              variant="dangerTint"
              isSmall
              onPress={() => setPhotoPath(null)}
            />
          </Row>
        </>
      );
    }
    return (
      <FieldRow>
        {SOURCES.map(({ source, label, icon }) => (
          <Touchable
            key={source}
            label={label}
            onPress={() => pickPhoto(source)}
            style={styles.tile}
          >
            <Icon name={icon} size={26} color="primary" />
            <AppText variant="label" color="primary" isCentered>
              {label}
            </AppText>
          </Touchable>
        ))}
      </FieldRow>
    );
  }

  return (
    <FormField label="Photo" errorMessage={errorMessage}>
      {renderContent()}
      {deniedSource && (
        <Banner
          icon="alert-circle"
          tone="germination"
          message={DENIAL_MESSAGES[deniedSource]}
          action={{
            label: 'Open settings',
            onPress: () => runAction(() => platform.openSystemSettings()),
          }}
        />
      )}
    </FormField>
  );
}

const useStyles = createStyleHook(colors => ({
  tile: {
    flexGrow: 1,
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  buttons: { rowGap: 0 },
}));
