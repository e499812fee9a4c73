import {buildDirectionsUrls} from './directions';

const POSITION = {lat: 47.05, lon: 8.3};

test('2GIS takes the longitude first', () => {
  expect(buildDirectionsUrls('2GIS', POSITION, false)).toEqual({
    appUrl: 'dgis://2gis.ru/routeSearch/rsType/car/to/8.3,47.05',
    webUrl: 'https://2gis.ru/directions/tab/car/points/%7C8.3,47.05',
  });
});

test('Yandex Maps takes the latitude first', () => {
  expect(buildDirectionsUrls('Yandex Maps', POSITION, false)).toEqual({
    appUrl: 'yandexmaps://maps.yandex.ru/?rtext=~47.05,8.3&rtt=auto',
    webUrl: 'https://yandex.ru/maps/?rtext=~47.05,8.3&rtt=auto',
  });
});

test.each([
  [false, 'comgooglemaps://?daddr=47.05,8.3&directionsmode=driving'],
  [true, 'google.navigation:q=47.05,8.3'],
])('Google Maps with isAndroid %s opens %s', (isAndroid, expected) => {
  expect(buildDirectionsUrls('Google Maps', POSITION, isAndroid).appUrl).toBe(expected);
});
