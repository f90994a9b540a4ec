import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CONTENT_CLASS_NAME } from '../layout/contentWidth';
import { SectionTitle } from '../Section';
import { GroupItem } from './RowGroup';

export interface ListSection<Item> {
  title?: string;
  items: Item[];
}

interface ListEntry<Item> {
  item: Item;
  title?: string;
  isFirst: boolean;
  isLast: boolean;
}

interface GroupedListProps<Item> extends Pick<FlashListProps<unknown>, 'onScroll'> {
  sections: ListSection<Item>[];
  getKey(item: NoInfer<Item>): string;
  renderRow(item: Item): ReactElement;
  header?: ReactElement;
}

/** A virtualized list that draws each section as a card of rows. */
export function GroupedList<Item>({
  sections,
  getKey,
  renderRow,
  header,
  onScroll,
}: GroupedListProps<Item>): ReactElement {
  const entries = useMemo(
    () =>
      sections.flatMap(({ title, items }) =>
        items.map((item, index): ListEntry<Item> => ({
          item,
          title,
          isFirst: index === 0,
          isLast: index === items.length - 1,
        })),
      ),
    [sections],
  );
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => getKey(entry.item)}
      renderItem={({ item: { item, title, isFirst, isLast } }) => (
        <View className={`${CONTENT_CLASS_NAME} px-4 ${isLast ? 'pb-4' : ''}`}>
          {isFirst && title && <SectionTitle title={title} />}
          <GroupItem isFirst={isFirst} isLast={isLast}>
            {renderRow(item)}
          </GroupItem>
        </View>
      )}
      ListHeaderComponent={<View className={`${CONTENT_CLASS_NAME} px-4 pt-2`}>{header}</View>}
      // A new order or new results must not scroll the list to follow the previous first row.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScroll={onScroll}
    />
  );
}
