import Image from 'lucide-react-native/icons/image';
import Mountain from 'lucide-react-native/icons/mountain';
import Pentagon from 'lucide-react-native/icons/pentagon';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow} from '../controls';

const FORMAT_GROUPS = [
  {
    key: 'vector',
    icon: Pentagon,
    names: 'TAB, MIF/MID, SHP, GeoPackage, GeoJSON, KML/KMZ, GPX, DXF, CSV',
  },
  {key: 'raster', icon: Image, names: 'GeoTIFF, JPEG, JPEG 2000, PNG, BMP, IMG, MBTiles'},
  {key: 'grid', icon: Mountain, names: 'DEM, ASC, ADF, FLT, BIL, GRD, GRC'},
] as const;

export function FormatList() {
  const {t} = useTranslation('shell');
  return (
    <ListGroup title={t('openData.formats')} note={t('openData.hint')}>
      {FORMAT_GROUPS.map(({key, icon, names}) => (
        <ListRow key={key} icon={icon} title={t(`openData.${key}`)} subtitle={names} />
      ))}
    </ListGroup>
  );
}
