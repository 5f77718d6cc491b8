import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { ImportPreview } from '../../types/importPreview';
import { formatCount } from '../../utils/format';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { FORMAT_LABELS } from './importLabels';

interface FileSummaryCardProps {
  fileName: string;
  preview: ImportPreview;
  /** Shown below the file's name. */
  children?: ReactNode;
}

export function FileSummaryCard({
  fileName,
  preview,
  children,
}: FileSummaryCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <ListRow
        icon="file-document-outline"
        title={fileName || 'Your file'}
        subtitle={describeContent(preview)}
        numberOfLines={2}
      />
      {children ? <View style={styles.details}>{children}</View> : null}
    </Card>
  );
}

function describeContent({ format, books }: ImportPreview): string {
  const { description } = FORMAT_LABELS[format];
  const bookCount = books.filter(book => book.title !== null).length;
  return bookCount > 1
    ? `${description} from ${formatCount(bookCount, 'book')}`
    : description;
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs },
  details: { paddingBottom: SPACING.sm },
});
