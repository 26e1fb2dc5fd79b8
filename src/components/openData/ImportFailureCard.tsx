import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type {SerializedError} from '../../model/errors/AppError';
import {theme} from '../../theme';
import {Chip, ErrorCard, Row} from '../controls';

/** Why a dataset was not added. For an incomplete set of files it shows which are there. */
export function ImportFailureCard({failure}: {failure: SerializedError}) {
  const {presentExtensions, missingExtensions} = failure.parameters;
  return (
    <ErrorCard error={failure}>
      {Array.isArray(presentExtensions) && Array.isArray(missingExtensions) && (
        <Row wrap style={{rowGap: theme.spacing.sm}}>
          {presentExtensions.map(extension => (
            <Chip key={extension} icon={Check} iconColor="success" label={extension} />
          ))}
          {missingExtensions.map(extension => (
            <Chip key={extension} invalid icon={X} label={extension} />
          ))}
        </Row>
      )}
    </ErrorCard>
  );
}
