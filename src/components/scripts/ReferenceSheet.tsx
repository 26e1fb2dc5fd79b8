import BookOpen from 'lucide-react-native/icons/book-open';
import {useTranslation} from 'react-i18next';
import type {Snippet} from '../../model/editor/completion';
import {createReferenceSnippet} from '../../model/scripts/completion';
import {
  listReferenceEntries,
  type ReferenceEntry,
  type ReferenceOwner,
} from '../../model/scripts/reference';
import {Banner, ListGroup, Sheet} from '../controls';
import {CodeRow} from '../sql/CodeRow';

const OWNERS: ReferenceOwner[] = ['mensula', 'layer', 'feature'];

interface ReferenceSheetProps {
  onPick(snippet: Snippet): void;
  onClose(): void;
}

/** The `mensula` module. A tap inserts the name. */
export function ReferenceSheet({onPick, onClose}: ReferenceSheetProps) {
  const {t} = useTranslation('scripts');

  function pickEntry(owner: ReferenceOwner, entry: ReferenceEntry): void {
    const snippet = createReferenceSnippet(entry);
    onClose();
    onPick({...snippet, text: `${owner}.${snippet.text}`});
  }

  return (
    <Sheet fullHeight icon={BookOpen} title={t('reference.title')} onClose={onClose}>
      <Banner rounded tone="info" message={t('reference.hint')} />
      {OWNERS.map(owner => (
        <ListGroup
          key={owner}
          title={t(`reference.owner.${owner}`)}
          note={t(`reference.note.${owner}`)}
        >
          {listReferenceEntries(owner).map(entry => (
            <CodeRow
              key={entry.name}
              code={`${owner}.${entry.name}${
                entry.parameters === null ? '' : `(${entry.parameters})`
              }`}
              codeColor={entry.parameters === null ? 'text' : 'info'}
              description={t(`reference.entry.${entry.name}`)}
              onPress={() => pickEntry(owner, entry)}
            />
          ))}
        </ListGroup>
      ))}
    </Sheet>
  );
}
