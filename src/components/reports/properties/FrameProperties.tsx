import {useTranslation} from 'react-i18next';
import {getPageBox, type ReportFrame} from '../../../model/reports/report';
import {ListGroup, SwitchRow, Text} from '../../controls';
import type {ReportEditor} from '../useReportEditor';
import {BoxFields} from './BoxFields';
import {LegendProperties} from './LegendProperties';
import {MapProperties} from './MapProperties';
import {TableProperties} from './TableProperties';
import {TextProperties} from './TextProperties';

interface FramePropertiesProps {
  editor: ReportEditor;
  frame: ReportFrame;
  onEditExtent(): void;
}

/** The settings of one frame. Each change shows on the page at once. */
export function FrameProperties({editor, frame, onEditExtent}: FramePropertiesProps) {
  const {t} = useTranslation('reports');

  function changeProps(patch: Partial<ReportFrame['props']>): void {
    const changedFrame = {...frame, props: {...frame.props, ...patch}} as ReportFrame;
    editor.replaceFrame(changedFrame, Object.keys(patch).join());
  }

  function renderContentFields() {
    switch (frame.type) {
      case 'map':
        return <MapProperties frame={frame} onChange={changeProps} onEditExtent={onEditExtent} />;
      case 'legend':
        return <LegendProperties frame={frame} onChange={changeProps} />;
      case 'title':
      case 'text':
        return <TextProperties frame={frame} onChange={changeProps} />;
      case 'table':
        return <TableProperties frame={frame} onChange={changeProps} />;
      case 'scaleBar':
        return (
          <ListGroup>
            <SwitchRow
              title={t('showRatio')}
              value={frame.props.showsRatio}
              onChange={showsRatio => changeProps({showsRatio})}
            />
          </ListGroup>
        );
      case 'northArrow':
        return (
          <Text variant="secondary" color="textSecondary">
            {t('northNote')}
          </Text>
        );
    }
  }

  return (
    <>
      {renderContentFields()}
      <BoxFields
        box={frame}
        page={getPageBox(editor.report)}
        onChange={box => editor.replaceFrame({...frame, ...box}, 'box')}
      />
    </>
  );
}
