import Heading from 'lucide-react-native/icons/heading';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation-2';
import Ruler from 'lucide-react-native/icons/ruler';
import Table from 'lucide-react-native/icons/table';
import Type from 'lucide-react-native/icons/type';
import type {FrameType} from '../../model/reports/report';
import type {IconComponent} from '../controls';

export const FRAME_ICONS: Record<FrameType, IconComponent> = {
  map: MapIcon,
  legend: List,
  title: Heading,
  text: Type,
  scaleBar: Ruler,
  northArrow: Navigation,
  table: Table,
};
