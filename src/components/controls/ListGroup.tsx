import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {Card, Divider} from './Card';
import {Column} from './Stack';
import {Text} from './Text';

interface SectionProps {
  title?: string;
  /** An explanation under the content. */
  note?: string;
  children: ReactNode;
}

/** Any content under a small capitals title. */
export function Section({title, note, children}: SectionProps) {
  return (
    <Column gap="sm">
      {title ? (
        <Text role="heading" variant="overline" color="textTertiary">
          {title}
        </Text>
      ) : null}
      {children}
      {note ? (
        <Text variant="caption" color="textTertiary">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

/** Rows in one card, with a divider between them. Renders nothing without rows. */
export function ListGroup({children, ...section}: SectionProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section {...section}>
      <Card padded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
