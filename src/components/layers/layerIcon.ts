import ChartPie from 'lucide-react-native/icons/chart-pie';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Globe from 'lucide-react-native/icons/globe';
import Image from 'lucide-react-native/icons/image';
import Mountain from 'lucide-react-native/icons/mountain';
import Pentagon from 'lucide-react-native/icons/pentagon';
import Shapes from 'lucide-react-native/icons/shapes';
import Spline from 'lucide-react-native/icons/spline';
import type {GeometryKind} from '../../model/geometry';
import type {Layer} from '../../model/layer';
import type {IconComponent} from '../controls';

const GEOMETRY_ICONS: Partial<Record<GeometryKind, IconComponent>> = {
  point: CircleDot,
  line: Spline,
  polygon: Pentagon,
};

export function getLayerIcon(layer: Layer): IconComponent {
  switch (layer.kind) {
    case 'vector':
      return (layer.geometryKinds.length === 1 && GEOMETRY_ICONS[layer.geometryKinds[0]]) || Shapes;
    case 'raster':
      return Image;
    case 'grid':
      return Mountain;
    case 'thematic':
      return ChartPie;
    default:
      return Globe;
  }
}
