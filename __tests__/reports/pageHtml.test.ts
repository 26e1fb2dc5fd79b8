import {writePageHtml} from '../../src/engine/reports/writePageHtml';
import type {DisplayItem} from '../../src/model/displayList';

const BOX = {x: 0, y: 0, width: 100, height: 100};
const STYLE = {font: 'sans', size: 12, color: '#000000', haloColor: null} as const;

function writePage(items: DisplayItem[], title = ''): string {
  const frames = [{box: BOX, parts: [{box: BOX, displayList: {items}, opacity: 1}]}];
  return writePageHtml({title, size: BOX, frames}, () => new Uint8Array());
}

function createText(text: string, color = '#000000'): DisplayItem {
  return {type: 'text', style: {...STYLE, color}, runs: [{text, x: 0, y: 0, angle: 0}]};
}

test('markup in a text is escaped', () => {
  expect(writePage([createText('</text><b>&')])).toContain('>&lt;/text&gt;&lt;b&gt;&amp;</text>');
});

test('a quote in a color does not end its attribute', () => {
  expect(writePage([createText('', 'red" class="x')])).toContain('fill="red&quot; class=&quot;x"');
});

test('markup in the report name is escaped', () => {
  expect(writePage([], '</title><b>')).toContain('<title>&lt;/title&gt;&lt;b&gt;</title>');
});

test('only the fonts in use are embedded', () => {
  expect(writePage([createText('А')]).match(/font-family:[\w-]+/g)).toEqual([
    'font-family:Inter-Regular',
  ]);
});
