import { useState, type ReactElement } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure';
import type { ParseAnswer } from '../../hooks/useImportReader';
import {
  assignColumnField,
  createColumnMapping,
  listColumnFields,
} from '../../services/import/columnFields';
import type {
  ColumnMappingRequest,
  SpreadsheetField,
} from '../../types/import';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';
import { MenuSheet, type MenuItem } from '../common/MenuSheet';
import { RowGroup } from '../common/RowGroup';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { SwitchRow } from '../common/SwitchRow';
import { ColumnCard } from './ColumnCard';
import { DecisionButtons } from './DecisionButtons';
import { FIELD_LABELS, UNUSED_COLUMN_LABEL } from './importLabels';
import { ImportLayout } from './ImportLayout';
import { StepIntro } from './StepIntro';

interface ColumnMappingStepProps {
  request: ColumnMappingRequest;
  onAnswer: (answer: ParseAnswer) => void;
  onDiscard: () => void;
}

const FIELD_CHOICES = [
  null,
  ...(Object.keys(FIELD_LABELS) as SpreadsheetField[]),
];

export function ColumnMappingStep({
  request: { columnNames, sampleRows, suggestedMapping },
  onAnswer,
  onDiscard,
}: ColumnMappingStepProps): ReactElement {
  const [hasHeaderRow, setHasHeaderRow] = useState(
    suggestedMapping.hasHeaderRow,
  );
  const [columnFields, setColumnFields] = useState(() =>
    listColumnFields(suggestedMapping, columnNames.length),
  );
  const [menuColumnIndex, setMenuColumnIndex] = useState(0);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const fieldMenu = useDisclosure();
  const columnMapping = createColumnMapping(columnFields, hasHeaderRow);
  const dataRows = hasHeaderRow ? sampleRows : [columnNames, ...sampleRows];

  const menuItems = FIELD_CHOICES.map(
    (field): MenuItem => ({
      title: field === null ? UNUSED_COLUMN_LABEL : FIELD_LABELS[field],
      role: 'radio',
      isChecked: columnFields[menuColumnIndex] === field,
      onPress: () =>
        setColumnFields(
          assignColumnField(columnFields, menuColumnIndex, field),
        ),
    }),
  );

  function getColumnName(index: number): string {
    return (hasHeaderRow && columnNames[index]) || `Column ${index + 1}`;
  }

  function openFieldMenu(index: number): void {
    setMenuColumnIndex(index);
    fieldMenu.open();
  }

  function submitMapping(): void {
    setHasSubmitted(true);
    if (columnMapping) {
      onAnswer({ columnMapping });
    }
  }

  return (
    <ImportLayout
      actions={
        <>
          {hasSubmitted && !columnMapping && (
            <FieldError message="Choose the column that holds the quotes." />
          )}
          <DecisionButtons
            acceptLabel="Show preview"
            onAccept={submitMapping}
            onDiscard={onDiscard}
          />
        </>
      }
    >
      <ScreenScrollView>
        <StepIntro
          title="Which column is which?"
          message="Say what each column holds. Only the quote is required."
        />
        <RowGroup>
          <SwitchRow
            label="First row is a header"
            isOn={hasHeaderRow}
            onChange={setHasHeaderRow}
          />
        </RowGroup>
        {columnFields.map((field, index) => (
          <ColumnCard
            key={index}
            name={getColumnName(index)}
            sampleValues={dataRows.map(row => row[index] ?? '')}
            field={field}
            onChooseField={() => openFieldMenu(index)}
          />
        ))}
        <Button
          label="Read as a plain list instead"
          variant="text"
          onPress={() => onAnswer({ readsAsList: true })}
        />
      </ScreenScrollView>
      <MenuSheet
        isOpen={fieldMenu.isOpen}
        onClose={fieldMenu.close}
        title={getColumnName(menuColumnIndex)}
        items={menuItems}
      />
    </ImportLayout>
  );
}
