import { Children, Fragment, type ReactNode } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with dividers between them. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <Card isPadded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
