import { Children, type ComponentProps, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption } from '../text/Caption';
import { Card } from './Card';
import { CardHeader } from './CardHeader';
import { Separator } from './Separator';

interface ListCardProps {
  header?: ComponentProps<typeof CardHeader>;
  footnote?: string | null;
  children: ReactNode;
}

/** A card of rows with separators between them. */
export function ListCard({ header, footnote, children }: ListCardProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {header && (
        <View style={styles.header}>
          <CardHeader {...header} />
        </View>
      )}
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {(index > 0 || header) && <Separator />}
          {row}
        </Fragment>
      ))}
      {footnote ? <Caption style={styles.footnote}>{footnote}</Caption> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 4, gap: 0 },
  header: { paddingVertical: 12 },
  footnote: { paddingBottom: 12 },
});
