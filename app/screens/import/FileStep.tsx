import type { ReactElement } from 'react';

import { SpreadsheetExample } from '@/components/import/SpreadsheetExample';
import { StepHeading } from '@/components/import/StepHeading';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footer } from '@/components/ui/Footer';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { usePlatform, useServices } from '@/contexts/ServicesContext';
import type { Spreadsheet } from '@/domain/import/spreadsheet';
import { useEditor } from '@/hooks/useEditor';

const TIPS = [
  {
    icon: 'document-text-outline',
    title: 'Save it as “CSV UTF-8”',
    detail: 'Look under Save As, Download or Export in your spreadsheet app.',
  },
  {
    icon: 'list-outline',
    title: 'One row for each batch',
    detail:
      'Keep your own headings, in any order. Title and totals rows can stay.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Importing only adds',
    detail:
      'You see every batch before it’s added, and you can undo the import.',
  },
] as const;

export interface ImportFile {
  name: string;
  spreadsheet: Spreadsheet;
}

function Instructions(): ReactElement {
  return (
    <ScrollBody gap="lg">
      <StepHeading
        stepNumber={1}
        title="Choose your spreadsheet"
        detail="Bring in the sowings you’ve already written down."
      />
      <SpreadsheetExample />
      <RowGroup>
        {TIPS.map(({ icon, title, detail }) => (
          <ListRow
            key={title}
            title={title}
            detail={detail}
            leading={<IconDisc icon={icon} size={36} />}
          />
        ))}
      </RowGroup>
    </ScrollBody>
  );
}

export function FileStep({
  onRead,
}: {
  onRead: (file: ImportFile) => void;
}): ReactElement {
  const { imports } = useServices();
  const { documentPicker } = usePlatform();
  const editor = useEditor(false);

  function pickFile(): void {
    editor.runEditorAction(async () => {
      const document = await documentPicker.pickDocument();
      if (!document) return 'stay';
      const spreadsheet = await imports.readDocument(document);
      return () => onRead({ name: document.name, spreadsheet });
    });
  }

  return (
    <>
      {editor.errorMessage ? (
        // Not in the footer, where a long message in large type would hide the button.
        <ScrollBody>
          <EmptyState
            illustration={
              <IconDisc icon="alert-circle-outline" tone="danger" size={72} />
            }
            title="This file can’t be imported"
            message={editor.errorMessage}
          />
        </ScrollBody>
      ) : (
        <Instructions />
      )}
      <Footer>
        <Button
          label={
            editor.errorMessage ? 'Choose another file' : 'Choose a CSV file'
          }
          isBusy={editor.isSaving}
          onPress={pickFile}
        />
      </Footer>
    </>
  );
}
