/** The engine asset that holds `BundledLicenses` as JSON. */
export const LICENSES_ASSET_NAME = 'licenses.json';

export interface License {
  name: string;
  /** An SPDX expression, or the name of the terms. */
  terms: string;
  text: string;
}

export interface BundledLicenses {
  data: License[];
  code: License[];
}
