import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Illustration } from '@/components/illustrations/Illustration';
import { SeasonRow } from '@/components/import/SeasonRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { SectionedList } from '@/components/ui/SectionedList';
import { Column, Row } from '@/components/ui/Stack';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { formatBatchCount, formatCount } from '@/domain/text';
import { useEditor } from '@/hooks/useEditor';
import type {
  ImportReceipt,
  UndoResult,
} from '@/services/import/import.service';
import { SPACING } from '@/theme/layout';

interface ResultStepProps {
  receipt: ImportReceipt;
  onUndone: () => void;
}

function describeImport({ omittedRowCount }: ImportReceipt): string {
  const undoText = 'You can undo this until you leave this screen.';
  return omittedRowCount > 0
    ? `${formatCount(omittedRowCount, 'row was', 'rows were')} left out. ${undoText}`
    : undoText;
}

function describeUndo({
  deletedBatchCount,
  keptBatchCount,
}: UndoResult): string {
  const deletedText = `Import undone: ${formatBatchCount(deletedBatchCount)} removed.`;
  return keptBatchCount > 0
    ? `${deletedText} Kept ${formatBatchCount(keptBatchCount)} that you’ve changed or archived since.`
    : deletedText;
}

export function ResultStep({
  receipt,
  onUndone,
}: ResultStepProps): ReactElement {
  const { records, destinations } = receipt;
  const navigation = useNavigation();
  const { imports } = useServices();
  const { showToast } = useToast();
  const sections = useMemo(
    () => [{ title: 'Where they went', items: destinations }],
    [destinations]
  );
  const editor = useEditor(false);

  function undoImport(): void {
    editor.runEditorAction(async () => {
      showToast({ message: describeUndo(await imports.undoImport(receipt)) });
      return onUndone;
    });
  }

  return (
    <>
      <SectionedList
        sections={sections}
        getItemKey={({ season }) => season.id}
        renderItem={({ season, batchCount }) => (
          <SeasonRow
            name={season.name}
            batchCount={batchCount}
            isActive={season.isActive}
            isNew={records.seasons.includes(season)}
            onPress={() =>
              navigation.navigate('SeasonDetail', { seasonId: season.id })
            }
          />
        )}
        ListHeaderComponent={
          <EmptyState
            illustration={<Illustration scene="tray" size={120} />}
            title={`${formatBatchCount(records.batches.length)} imported`}
            message={describeImport(receipt)}
          />
        }
        ListFooterComponent={
          destinations.some(({ season }) => !season.isActive) ? (
            <Column style={styles.notice}>
              <Banner
                icon="information-circle"
                message="The Batches tab shows your active season. Open the others here, or later from the Seasons tab."
              />
            </Column>
          ) : null
        }
      />
      <Footer>
        {editor.errorMessage && (
          <Banner
            icon="alert-circle"
            tone="danger"
            message={editor.errorMessage}
          />
        )}
        <Row canWrap>
          <Button
            label="Undo import"
            variant="secondary"
            isBusy={editor.isSaving}
            onPress={undoImport}
            style={styles.button}
          />
          <Button
            label="Done"
            onPress={() => navigation.goBack()}
            style={styles.button}
          />
        </Row>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  notice: { paddingTop: SPACING.md },
});
