import type { ReactElement, ReactNode } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePalette } from '../../hooks/usePalette';
import { CardSegment } from './Card';
import { useContentStyle } from './ScrollBody';

interface ListBodyProps<Item> {
  items: Item[];
  getKey: (item: Item, index: number) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactNode;
  empty?: ReactNode;
  /** Draws the items as the rows of one card. */
  isGrouped?: boolean;
  /** The indicator shows until the returned promise settles. */
  onRefresh?: () => Promise<unknown>;
}

export function ListBody<Item>({
  items,
  getKey,
  renderItem,
  header,
  empty,
  isGrouped = false,
  onRefresh,
}: ListBodyProps<Item>): ReactNode {
  const palette = usePalette();
  const refresh = useAsyncAction(async () => onRefresh?.());

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        isGrouped ? (
          <CardSegment index={index} rowCount={items.length}>
            {renderItem(item)}
          </CardSegment>
        ) : (
          <View className="pb-3">{renderItem(item)}</View>
        )
      }
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={<View className="grow">{empty}</View>}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refresh.isRunning}
            onRefresh={refresh.run}
            tintColor={palette.accent}
            colors={[palette.accent]}
            progressBackgroundColor={palette.card}
          />
        )
      }
      contentContainerStyle={useContentStyle(0)}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      windowSize={7}
    />
  );
}
