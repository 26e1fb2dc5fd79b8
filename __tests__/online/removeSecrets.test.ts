import {removeSecrets} from '../../src/storage/archive/removeSecrets';

const cleanAddress = (url: string) => JSON.parse(removeSecrets(JSON.stringify({url}))).url;

test.each(['apikey', 'access_token', 'pass', 'passwd', 'sig'])(
  'the value of the query parameter %s is removed',
  name => {
    expect(cleanAddress(`https://maps.example/wms?${name}=hunter2&map=town`)).toBe(
      `https://maps.example/wms?${name}=&map=town`,
    );
  },
);

test('a parameter that only ends in "pass" keeps its value', () => {
  expect(cleanAddress('https://maps.example/wms?compass=on')).toBe(
    'https://maps.example/wms?compass=on',
  );
});

test.each([
  ['/apikey/hunter2/wms', '/apikey/REMOVED/wms'],
  ['/wms/0f8fad5b-d9cb-469f-a165-70867728950e', '/wms/REMOVED'],
  ['/9b2e41c7d05a8f36e1b47c90d2a5f813/{z}/{x}/{y}.png', '/REMOVED/{z}/{x}/{y}.png'],
  ['/v1/Zk3hQ9vLx2TbW7pRmN4cY8sD/wmts', '/v1/REMOVED/wmts'],
])('the key in the path %s is removed', (path, expectedPath) => {
  expect(cleanAddress(`https://maps.example${path}`)).toBe(`https://maps.example${expectedPath}`);
});

test.each([
  '/arcgis/rest/services/Orthophoto2021Region50North/MapServer/tile/{z}/{y}/{x}',
  '/turkey/roads/wms',
  `/${encodeURIComponent('Кадастровая карта')}/wms`,
])('the path %s has no key and is kept', path => {
  expect(cleanAddress(`https://maps.example${path}`)).toBe(`https://maps.example${path}`);
});
