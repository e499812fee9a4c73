import type {CountryCode} from './towns';

interface CountryProfile {
  currency: string;
  postalCodeLength: number;
  /** Invented names. */
  operatorNames: string[];
  /** A street name is one start followed by one ending. */
  streetStarts: string[];
  streetEndings: string[];
  venues: string[];
}

const GERMAN_STREET_STARTS = (
  'Bahnhof Linden Garten Mühle Schul Kirch Industrie Rosen Wiesen Berg Tal Brunnen Sonnen Birken ' +
  'Eichen Markt Post Wald Reben Hafen Schloss Buchen Feld Ziegel Falken Tannen Kloster Ahorn'
).split(' ');
const GERMAN_VENUES = [
  'Parkhaus',
  'Einkaufszentrum',
  'Hotel',
  'Sportpark',
  'Gewerbepark',
  'Ladepark',
  'Tiefgarage',
  'Campus',
];

export const COUNTRY_PROFILES: Record<CountryCode, CountryProfile> = {
  CH: {
    currency: 'CHF',
    postalCodeLength: 4,
    operatorNames: ['Alpine Charge', 'Helvolt', 'Stadtstrom', 'Voltaro'],
    streetStarts: GERMAN_STREET_STARTS,
    streetEndings: ['strasse', 'weg', 'gasse', 'platz', 'halde', 'hofstrasse', 'matt', 'rain'],
    venues: GERMAN_VENUES,
  },
  DE: {
    currency: 'EUR',
    postalCodeLength: 5,
    operatorNames: ['Ladewerk', 'Stadtstrom', 'Voltaro'],
    streetStarts: GERMAN_STREET_STARTS,
    streetEndings: ['straße', 'weg', 'allee', 'platz', 'ring', 'damm', 'ufer', 'anger'],
    venues: GERMAN_VENUES,
  },
  IT: {
    currency: 'EUR',
    postalCodeLength: 5,
    operatorNames: ['Alpine Charge', 'Scintilla'],
    streetStarts: ['Via ', 'Corso ', 'Viale ', 'Piazza ', 'Largo ', 'Vicolo '],
    streetEndings: (
      'Dante Verdi Garibaldi Manzoni Galvani Mazzini Leopardi Marconi Puccini Cavour Petrarca ' +
      'Rossini Fermi Donatello Vivaldi Carducci'
    ).split(' '),
    venues: ['Parcheggio', 'Centro', 'Albergo', 'Stazione', 'Autorimessa'],
  },
  NL: {
    currency: 'EUR',
    postalCodeLength: 4,
    operatorNames: ['Polderstroom', 'Laadlicht', 'Voltaro'],
    streetStarts: (
      'Molen Kerk Haven Tulp Dijk Beuken Wilgen Sluis Brouwers Zonne Duin Veer Kastanje Linden ' +
      'Singel Heide Spoor Boter Zwanen Vijver Koren Anker'
    ).split(' '),
    streetEndings: ['straat', 'laan', 'weg', 'plein', 'kade', 'gracht', 'hof', 'dreef'],
    venues: ['Parkeergarage', 'Winkelcentrum', 'Laadplein', 'Sporthal', 'Hotel', 'P+R'],
  },
  FI: {
    currency: 'EUR',
    postalCodeLength: 5,
    operatorNames: ['Revontuli Lataus', 'Voltaro'],
    streetStarts: (
      'Asema Koivu Ranta Kirkko Mylly Satama Kauppa Puisto Mänty Järvi Kallio Pelto Koulu Tehdas ' +
      'Kuusi Harju'
    ).split(' '),
    streetEndings: ['katu', 'tie', 'kuja', 'polku', 'väylä', 'rinne'],
    venues: ['Pysäköintitalo', 'Kauppakeskus', 'Hotelli', 'Liikuntahalli', 'Latauskenttä'],
  },
};
