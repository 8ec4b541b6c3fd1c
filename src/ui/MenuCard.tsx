import { Children, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of `MenuRow`s with dividers between them. */
export function MenuCard({ children }: { children: ReactElement | ReactElement[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.map(children, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
});
