import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Card } from './card';

/** A card that draws a divider between its rows. */
export function ListGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card className="py-0">
      {rows.map((row, index) => (
        <View key={row.key} className={index > 0 ? 'border-t border-divider' : undefined}>
          {row}
        </View>
      ))}
    </Card>
  );
}
