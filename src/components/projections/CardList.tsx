import {FlashList} from '@shopify/flash-list';
import {Fragment, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Card, Divider, ListGroup} from '../controls';

/** A virtualized list must fill its space, which leaves a short one with an empty frame. */
const MAX_PLAIN_ROW_COUNT = 30;

interface CardListProps<Item> {
  items: Item[];
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
  onEndReached?(): void;
}

/** Any number of rows in one scrolling card. */
export function CardList<Item>({items, getKey, renderRow, onEndReached}: CardListProps<Item>) {
  if (items.length <= MAX_PLAIN_ROW_COUNT) {
    return (
      <ScrollView
        style={styles.fill}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      >
        <ListGroup>
          {items.map(item => (
            <Fragment key={getKey(item)}>{renderRow(item)}</Fragment>
          ))}
        </ListGroup>
      </ScrollView>
    );
  }
  return (
    <Card padded={false} style={styles.fill}>
      <FlashList
        data={items}
        keyExtractor={getKey}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={Divider}
        onEndReached={onEndReached}
        renderItem={({item}) => renderRow(item)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
