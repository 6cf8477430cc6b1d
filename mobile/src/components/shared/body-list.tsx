import { FlashList } from '@shopify/flash-list';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { QueryState } from './query-state';
import { Stack } from './stack';

interface BodyListProps<Item> {
  query: {
    data: Item[] | undefined;
    error: unknown;
    refetch: () => unknown;
    loadMore?: () => void;
  };
  keyExtractor: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
  skeleton?: ReactNode;
  header?: ReactNode;
  /** Defaults to a gap. */
  separator?: ComponentType;
  hasTopMargin?: boolean;
}

function ItemGap() {
  return <View style={{ height: spacing.md }} />;
}

/** A long list that fills the screen under a fixed header, with the states of its query. */
export function BodyList<Item>({
  query,
  keyExtractor,
  renderItem,
  empty,
  skeleton,
  header,
  separator = ItemGap,
  hasTopMargin = false,
}: BodyListProps<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={query.data}
      keyExtractor={keyExtractor}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={query.loadMore}
      ItemSeparatorComponent={separator}
      ListHeaderComponent={
        header ? <Stack style={{ paddingBottom: spacing.md }}>{header}</Stack> : null
      }
      ListEmptyComponent={<QueryState query={query} empty={empty} skeleton={skeleton} />}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingTop: hasTopMargin ? spacing.screen : spacing.xs,
        paddingHorizontal: spacing.screen,
        paddingBottom: insets.bottom + spacing.screen,
      }}
    />
  );
}
