import {buildReportHtml} from '../../model/protocol/reports';
import {readAllBytes} from '../io/ByteSource';
import {handle, type Handler} from '../runtime/EngineContext';
import {writePageHtml} from './writePageHtml';

export const reportsHandlers: Handler[] = [
  handle(buildReportHtml, (page, context) =>
    writePageHtml(page, fileName => readAllBytes(context.openAsset(`${fileName}.ttf`))),
  ),
];
