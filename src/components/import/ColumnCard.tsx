import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { SpreadsheetField } from '../../types/import';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { FIELD_LABELS, UNUSED_COLUMN_LABEL } from './importLabels';

interface ColumnCardProps {
  name: string;
  sampleValues: string[];
  field: SpreadsheetField | null;
  onChooseField: () => void;
}

const SAMPLE_COUNT = 2;

export function ColumnCard({
  name,
  sampleValues,
  field,
  onChooseField,
}: ColumnCardProps): ReactElement {
  const fieldLabel = field === null ? UNUSED_COLUMN_LABEL : FIELD_LABELS[field];
  const shownValues = sampleValues.filter(Boolean).slice(0, SAMPLE_COUNT);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyMedium" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        <Chip
          label={fieldLabel}
          accessibilityLabel={`${name}: ${fieldLabel}`}
          isSelected={field !== null}
          trailingIcon="chevron-down"
          onPress={onChooseField}
        />
      </View>
      {(shownValues.length > 0 ? shownValues : ['Empty in the first rows']).map(
        (value, index) => (
          <AppText
            key={index}
            variant="caption"
            color="textMuted"
            numberOfLines={1}
          >
            {value}
          </AppText>
        ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
