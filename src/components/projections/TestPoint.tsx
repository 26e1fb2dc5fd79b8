import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPosition} from '../../i18n';
import {getAreaCenter} from '../../model/projections/areaOfUse';
import {parseCoordinates} from '../../model/projections/coordinateText';
import {WGS84, type Crs} from '../../model/projections/crs';
import {createTransformer} from '../../model/projections/transform';
import {Card, Section, Text, TextField} from '../controls';

const MOSCOW = [37.6175, 55.752];

function getDefaultText(crs: Crs | undefined): string {
  const [longitude, latitude] = crs?.areaOfUse ? getAreaCenter(crs.areaOfUse) : MOSCOW;
  return [latitude, longitude].map(degrees => Number(degrees.toFixed(4))).join(', ');
}

/** Shows where a WGS 84 point falls in `crs`, which is undefined while the definition is invalid. */
export function TestPoint({crs}: {crs: Crs | undefined}) {
  const {t} = useTranslation('projections');
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? getDefaultText(crs);
  const point = parseCoordinates(text, WGS84);

  let result: string | null = null;
  let note: string = t('create.testPointWaiting');
  if (crs?.kind === 'nonEarth') {
    note = t('create.testPointNonEarth');
  } else if (crs && point) {
    const projected = createTransformer(WGS84, crs).transformPoint(...point);
    result = Number.isNaN(projected[0]) ? null : formatPosition(projected, crs, 'dd');
    note = t('create.testPointOutside');
  }

  return (
    <Section title={t('create.testPoint')}>
      <TextField
        label={t('create.testPointLabel')}
        mono
        value={text}
        onChangeText={setTypedText}
        error={point ? null : t('create.testPointInvalid')}
        autoCorrect={false}
      />
      {point && (
        <Card>
          <Text
            variant={result ? 'mono' : 'secondary'}
            color={result ? 'success' : 'textTertiary'}
            selectable
          >
            {result ?? note}
          </Text>
        </Card>
      )}
    </Section>
  );
}
