import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each two. */
export function RowGroup({
  children,
  style,
  ...viewProps
}: ViewProps): ReactElement {
  const rows: ReactNode[] = Children.toArray(children);
  return (
    <Card {...viewProps} style={[styles.group, style]}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
});
