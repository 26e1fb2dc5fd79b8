import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {theme} from '../../../theme';
import {Card, Divider, Section, Text} from '../../controls';

export interface ValueRow {
  name: string;
  text: string;
  isEmpty?: boolean;
}

/** Names and values, denser than list rows so that a half-height sheet shows several. */
export function ValueTable({rows, ...section}: {rows: ValueRow[]; title?: string; note?: string}) {
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section {...section}>
      <Card padded={false}>
        {rows.map(({name, text, isEmpty}, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <View style={styles.row}>
              <Text variant="secondary" color="textSecondary" style={styles.name}>
                {name}
              </Text>
              <Text
                selectable
                variant="cell"
                color={isEmpty ? 'textTertiary' : 'text'}
                style={styles.value}
              >
                {text}
              </Text>
            </View>
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: theme.spacing.md,
    paddingHorizontal: 14,
    paddingVertical: theme.spacing.sm,
  },
  name: {flex: 2},
  value: {flex: 3},
});
