import {buildConnector, buildStation} from '../../tests/support/builders';
import {encodeTileData} from './encodeTile';
import {listCurrencyOptions, listOperatorNames} from './filterOptions';

test('lists operators from the one with the most stations', () => {
  const stations = ['Helvolt', 'Stadtstrom', 'Stadtstrom'].map(operatorName =>
    buildStation({operatorName}),
  );

  expect(listOperatorNames([encodeTileData(stations)])).toEqual(['Stadtstrom', 'Helvolt']);
});

test('lists an operator once, in its most common case', () => {
  const stations = ['HELVOLT', 'Helvolt', 'Helvolt'].map(operatorName =>
    buildStation({operatorName}),
  );

  expect(listOperatorNames([encodeTileData(stations)])).toEqual(['Helvolt']);
});

test.each([
  ['EUR', 0.39, 0.05],
  ['SEK', 5.9, 0.5],
])('steps %s prices around %s by %s', (currency, pricePerKwh, priceStep) => {
  const tariff = {pricePerKwh, currency, hasOtherFees: false, isBeforeTax: false};
  const tile = encodeTileData([buildStation({connectors: [buildConnector({tariff})]})]);

  expect(listCurrencyOptions([tile])).toEqual([{currency, priceStep}]);
});
