import {useTranslation} from 'react-i18next';
import {changePageSetup} from '../../model/reports/pageLayout';
import {ListGroup, ListRow} from '../controls';
import {FRAME_ICONS} from './frameIcons';
import {PageSetupFields} from './PageSetupFields';
import type {ReportEditor} from './useReportEditor';

interface PagePropertiesProps {
  editor: ReportEditor;
  onSelectFrame(frameId: string): void;
}

/** The paper, and a list that reaches the frames that are too small or too covered to tap. */
export function PageProperties({editor, onSelectFrame}: PagePropertiesProps) {
  const {t} = useTranslation('reports');
  const {report} = editor;
  return (
    <>
      <PageSetupFields
        value={report}
        onChange={setup => editor.change(changePageSetup(report, setup))}
      />
      <ListGroup title={t('frameList')}>
        {report.frames.map(({id, type, width, height}) => (
          <ListRow
            key={id}
            chevron
            icon={FRAME_ICONS[type]}
            title={t(`frames.${type}`)}
            value={t('size', {width: Math.round(width), height: Math.round(height)})}
            onPress={() => onSelectFrame(id)}
          />
        ))}
      </ListGroup>
    </>
  );
}
