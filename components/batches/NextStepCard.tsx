import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter, useServices } from '@/contexts/ServicesContext';
import { describeNextStep } from '@/domain/batch-text';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { BatchDetail } from '@/services/batch-query.service';
import { getUserMessage } from '@/services/errors';
import type { Batch } from '@/types/records';

export function NextStepCard({
  detail: { summary, openTasks },
}: {
  detail: BatchDetail;
}): ReactElement {
  const formatter = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing)
    return (
      <NextStepEditor
        batch={summary.batch}
        onClose={() => setIsEditing(false)}
      />
    );

  const nextStep = describeNextStep(summary, openTasks[0] ?? null, formatter);
  const card = (
    <Card style={styles.card}>
      <IconDisc icon="arrow-forward" tone="germination" />
      <Column isFlexible>
        <AppText variant="overline" color="textSecondary">
          Next step
        </AppText>
        <AppText variant="bodyStrong">{nextStep}</AppText>
      </Column>
      {!summary.isReadOnly && (
        <Icon name="create-outline" size={18} color="textSecondary" />
      )}
    </Card>
  );
  if (summary.isReadOnly) return card;
  return (
    <Touchable
      label={`Edit next step: ${nextStep}`}
      onPress={() => setIsEditing(true)}
    >
      {card}
    </Touchable>
  );
}

function NextStepEditor({
  batch,
  onClose,
}: {
  batch: Batch;
  onClose: () => void;
}): ReactElement {
  const { batches } = useServices();
  const [text, setText] = useState(batch.nextStep);
  const [errorMessage, setErrorMessage] = useState<string>();
  useDiscardGuard(text !== batch.nextStep);

  function saveNextStep(): void {
    batches
      .updateBatch(batch.id, { nextStep: text.trim() })
      .then(onClose, (error: unknown) =>
        setErrorMessage(getUserMessage(error))
      );
  }

  return (
    <Card>
      <TextField
        label="Next step"
        value={text}
        errorMessage={errorMessage}
        autoFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveNextStep}
      />
      <Row canWrap style={styles.buttons}>
        <Button label="Cancel" variant="secondary" isSmall onPress={onClose} />
        <Button
          label="Save"
          accessibilityLabel="Save next step"
          isSmall
          onPress={saveNextStep}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  buttons: { justifyContent: 'flex-end' },
});
