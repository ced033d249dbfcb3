import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Row } from '@/components/ui/Stack';
import type { BatchSummary } from '@/domain/batch-summary';
import { useAction } from '@/hooks/useAction';
import { useMarkSown } from '@/hooks/useMarkSown';

export function BatchFooter({
  summary: { batch, status, isReadOnly },
}: {
  summary: BatchSummary;
}): ReactElement {
  const navigation = useNavigation();
  const runAction = useAction();
  const markSown = useMarkSown();
  const batchId = batch.id;

  if (isReadOnly) {
    return (
      <Footer>
        <Button
          label="Sow again"
          icon="copy-outline"
          onPress={() =>
            navigation.navigate('BatchEditor', { sourceBatchId: batchId })
          }
        />
      </Footer>
    );
  }
  return (
    <Footer>
      <Row canWrap>
        <Button
          label="Add task"
          variant="secondary"
          onPress={() => navigation.navigate('TaskEditor', { batchId })}
          style={styles.button}
        />
        {status === 'planned' ? (
          <Button
            label="Sown today"
            icon="checkmark"
            onPress={() => runAction(() => markSown(batch))}
            style={styles.button}
          />
        ) : (
          <Button
            label="Add observation"
            onPress={() =>
              navigation.navigate('ObservationEditor', { batchId })
            }
            style={styles.button}
          />
        )}
      </Row>
    </Footer>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
