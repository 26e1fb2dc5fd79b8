import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {License} from '../../model/licenses';
import {useStore} from '../../stores/context/useStore';
import {licenseStore} from '../../stores/shell/licenseStore';
import {ErrorCard, ListGroup, ListRow, LoadingView, Sheet, Text} from '../controls';

/** Licences are wrapped at 80 columns, which a phone would wrap again. */
function joinWrappedLines(text: string): string {
  return text.replace(/([\w,;])[ \r]*\n *(?=[A-Za-z])/g, '$1 ');
}

export function LicenseList() {
  const {t} = useTranslation('shell');
  const {licenses, error, load} = useStore(licenseStore, state => state);
  const [shownLicense, setShownLicense] = useState<License | null>(null);
  useEffect(() => {
    load();
  }, [load]);

  if (!licenses) {
    return error ? <ErrorCard error={error} onRetry={load} /> : <LoadingView />;
  }
  const renderRow = (license: License) => (
    <ListRow
      key={license.name}
      title={license.name}
      subtitle={license.terms}
      onPress={() => setShownLicense(license)}
    />
  );
  return (
    <>
      <ListGroup title={t('about.data')} note={`${t('about.epsg')} ${t('about.geoNames')}`}>
        {licenses.data.map(renderRow)}
      </ListGroup>
      <ListGroup title={t('about.code')}>{licenses.code.map(renderRow)}</ListGroup>
      {shownLicense && (
        <Sheet
          title={shownLicense.name}
          subtitle={shownLicense.terms}
          onClose={() => setShownLicense(null)}
        >
          <Text selectable variant="secondary" color="textSecondary">
            {joinWrappedLines(shownLicense.text)}
          </Text>
        </Sheet>
      )}
    </>
  );
}
