import Blend from 'lucide-react-native/icons/blend';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Code from 'lucide-react-native/icons/code';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Plug from 'lucide-react-native/icons/plug';
import Settings from 'lucide-react-native/icons/settings';

/** The cards of Tools, which are also the buttons of the tablet's rail. */
export const TOOLS = [
  {key: 'analysis', route: 'Analysis', icon: Blend},
  {key: 'thematic', route: 'Thematic', icon: ChartPie},
  {key: 'reports', route: 'Reports', icon: FileText},
  {key: 'scripts', route: 'Scripts', icon: Code},
  {key: 'projections', route: 'Projections', icon: Globe},
  {key: 'connections', route: 'Connections', icon: Plug},
  {key: 'settings', route: 'Settings', icon: Settings},
] as const;
