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
