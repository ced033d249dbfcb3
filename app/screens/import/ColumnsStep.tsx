import { useMemo, type ReactElement } from 'react';

import { SaveFooter } from '@/components/forms/SaveFooter';
import { ColumnList } from '@/components/import/ColumnList';
import { QuestionCard } from '@/components/import/QuestionCard';
import { StepHeading } from '@/components/import/StepHeading';
import { RowGroup } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useServices, useToday } from '@/contexts/ServicesContext';
import { assignColumn, type ImportAnswers } from '@/domain/import/answers';
import {
  isAnswered,
  listQuestions,
  type ImportQuestion,
} from '@/domain/import/questions';
import type { ParsedRow } from '@/domain/import/row-parser';
import { formatCount } from '@/domain/text';
import { useEditor } from '@/hooks/useEditor';

import type { ImportFile } from './FileStep';

interface ColumnsStepProps {
  file: ImportFile;
  answers: ImportAnswers;
  hasChanges: boolean;
  onChange: (answers: ImportAnswers) => void;
  onCancel: () => void;
  onParsed: (rows: ParsedRow[]) => void;
}

function getQuestionKey(question: ImportQuestion): string {
  if (question.type === 'column') return `column/${question.field}`;
  return question.type === 'dateOrder'
    ? `dateOrder/${question.columnIndex}`
    : question.type;
}

export function ColumnsStep({
  file,
  answers,
  hasChanges,
  onChange,
  onCancel,
  onParsed,
}: ColumnsStepProps): ReactElement {
  const { spreadsheet } = file;
  const { columnFields } = answers;
  const { imports } = useServices();
  const today = useToday();
  const questions = useMemo(
    () => listQuestions(spreadsheet, columnFields, today),
    [spreadsheet, columnFields, today]
  );
  const unansweredCount = questions.filter(
    question => !isAnswered(question, answers)
  ).length;
  const editor = useEditor(hasChanges);

  function parseRows(): void {
    editor.runEditorAction(async () => {
      const rows = await imports.parseRows(spreadsheet, answers);
      return () => onParsed(rows);
    });
  }

  return (
    <>
      <ScrollBody gap="md">
        <StepHeading
          stepNumber={2}
          title="Check the columns"
          detail="Tap a column to change how it’s imported."
        />
        <RowGroup>
          <ListRow
            title={file.name}
            detail={formatCount(spreadsheet.rows.length, 'row')}
            leading={<IconDisc icon="document-text-outline" size={36} />}
            accessory={<Pill label="Change" tone="primary" />}
            accessoryLabel="Change the file"
            onPress={onCancel}
          />
        </RowGroup>
        {questions.map(question => (
          <QuestionCard
            key={getQuestionKey(question)}
            question={question}
            spreadsheet={spreadsheet}
            answers={answers}
            onChange={onChange}
          />
        ))}
        <ColumnList
          columns={spreadsheet.columns}
          columnFields={columnFields}
          onAssign={(columnIndex, field) =>
            onChange(assignColumn(answers, columnIndex, field))
          }
        />
      </ScrollBody>
      <SaveFooter
        label={
          unansweredCount > 0
            ? `${formatCount(unansweredCount, 'question')} to answer`
            : 'Preview batches'
        }
        editor={editor}
        onSave={parseRows}
        isDisabled={unansweredCount > 0}
      />
    </>
  );
}
