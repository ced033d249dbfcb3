import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { IconDisc } from '@/components/ui/IconDisc';
import { Column, Row } from '@/components/ui/Stack';
import { useFormatter } from '@/contexts/ServicesContext';
import { assignColumn, type ImportAnswers } from '@/domain/import/answers';
import type { DateOrder } from '@/domain/import/date-text';
import {
  describeQuestion,
  isAnswered,
  type ColumnQuestion,
  type DateOrderQuestion,
  type ImportQuestion,
} from '@/domain/import/questions';
import type { Spreadsheet } from '@/domain/import/spreadsheet';

import { formatSampleCells } from './column-text';
import { QuantityField } from './QuantityField';

const ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

interface QuestionProps<Question> {
  question: Question;
  spreadsheet: Spreadsheet;
  answers: ImportAnswers;
  onChange: (answers: ImportAnswers) => void;
}

function ColumnChoices({
  question,
  spreadsheet,
  answers,
  onChange,
}: QuestionProps<ColumnQuestion>): ReactElement {
  return (
    <Column role="radiogroup">
      {spreadsheet.columns.map(
        (column, index) =>
          question.columnIndexes.includes(index) && (
            <ChoiceRow
              key={index}
              role="radio"
              title={column.label}
              detail={formatSampleCells(column)}
              isChecked={false}
              onPress={() =>
                onChange(assignColumn(answers, index, question.field))
              }
            />
          )
      )}
      {question.isOptional && (
        <ChoiceRow
          role="radio"
          title="No column"
          detail="Import the batches as planned"
          isChecked={answers.isSowDateAbsent}
          onPress={() => onChange({ ...answers, isSowDateAbsent: true })}
        />
      )}
    </Column>
  );
}

function DateOrderChoices({
  question,
  answers,
  onChange,
}: QuestionProps<DateOrderQuestion>): ReactElement {
  const formatter = useFormatter();
  const { columnIndex, example, choices } = question;
  return (
    <Column role="radiogroup">
      {choices.map(({ order, date }) => (
        <ChoiceRow
          key={order}
          role="radio"
          title={ORDER_LABELS[order]}
          detail={`${example} is ${date ? formatter.formatLongDate(date) : 'not a real date'}`}
          isChecked={answers.dateOrders[columnIndex] === order}
          onPress={() =>
            onChange({
              ...answers,
              dateOrders: { ...answers.dateOrders, [columnIndex]: order },
            })
          }
        />
      ))}
    </Column>
  );
}

export function QuestionCard(
  props: QuestionProps<ImportQuestion>
): ReactElement {
  const { question, spreadsheet, answers, onChange } = props;
  const formatter = useFormatter();
  return (
    <RowGroup>
      <Row gap="md" style={styles.padded}>
        {isAnswered(question, answers) ? (
          <IconDisc icon="checkmark" tone="success" />
        ) : (
          <IconDisc icon="help" tone="germination" />
        )}
        <AppText role="heading" variant="bodyStrong">
          {describeQuestion(question, spreadsheet, formatter)}
        </AppText>
      </Row>
      {question.type === 'column' && (
        <ColumnChoices {...props} question={question} />
      )}
      {question.type === 'dateOrder' && (
        <DateOrderChoices {...props} question={question} />
      )}
      {question.type === 'seedQuantity' && (
        <Column style={styles.padded}>
          <QuantityField
            initialQuantity={answers.seedQuantity}
            onChange={seedQuantity => onChange({ ...answers, seedQuantity })}
          />
        </Column>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ padded: { padding: 14 } });
