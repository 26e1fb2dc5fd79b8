import type {Geocoder, Place} from '../src/services/geocoder';

const PLACES: Place[] = [
  {name: 'Moscow', lon: 37.6173, lat: 55.7558, description: 'Russia'},
  {name: 'Москва', lon: 37.6173, lat: 55.7558, description: 'Россия'},
  {name: 'Saint Petersburg', lon: 30.3141, lat: 59.9386, description: 'Russia'},
  {name: 'Санкт-Петербург', lon: 30.3141, lat: 59.9386, description: 'Россия'},
];

/** Finds a fixed list of places by the start of their name. */
export function createFakeGeocoder(): Geocoder {
  return {
    search: async text =>
      PLACES.filter(place => place.name.toLowerCase().startsWith(text.trim().toLowerCase())),
  };
}
