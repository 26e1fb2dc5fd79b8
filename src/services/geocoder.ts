export interface Place {
  name: string;
  lon: number;
  lat: number;
  /** Region and country, to tell places of one name apart. */
  description?: string;
}

export interface Geocoder {
  search(text: string): Promise<Place[]>;
}
