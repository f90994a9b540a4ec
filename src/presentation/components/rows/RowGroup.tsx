import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

interface GroupItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of a card of rows. A virtualized list draws these one by one. */
export function GroupItem({ isFirst, isLast, children }: GroupItemProps): ReactElement {
  return (
    <View
      className={`border-x border-b border-border bg-card ${isFirst ? 'rounded-t-2xl border-t' : ''} ${isLast ? 'rounded-b-2xl' : ''}`}
    >
      {children}
    </View>
  );
}

export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {rows.map((row, index) => (
        <GroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}
