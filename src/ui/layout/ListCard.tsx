import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Card } from './Card';
import { Separator } from './Separator';

/** A card of rows with separators between them. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={{ paddingVertical: 4, gap: 0 }}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
