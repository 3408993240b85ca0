import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card of rows with a divider between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padding="none" className="px-3.5">
      {rows.map((row, index) => (
        <View
          key={row.key}
          className={index > 0 ? 'border-t border-border' : 'border-t-0 border-border'}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}
