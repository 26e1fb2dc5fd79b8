import Svg, {Rect} from 'react-native-svg';
import {getPageBox, insetBox, type Report} from '../../model/reports/report';
import {theme} from '../../theme';
import {REPORT_COLORS} from '../../theme/reportStyles';

const SIZE_DP = 52;
const FRAME_INSET_MM = 2;

/** A diagram of the report's layout. */
export function PageThumbnail({report}: {report: Report}) {
  const page = getPageBox(report);
  return (
    <Svg width={SIZE_DP} height={SIZE_DP} viewBox={`0 0 ${page.width} ${page.height}`} aria-hidden>
      <Rect {...page} rx={8} fill={REPORT_COLORS.paper} />
      {report.frames.map(frame => (
        <Rect
          key={frame.id}
          {...insetBox(frame, FRAME_INSET_MM)}
          fill={frame.type === 'map' ? theme.colors.accent : REPORT_COLORS.rule}
        />
      ))}
    </Svg>
  );
}
