import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {LICENSES_ASSET_NAME, type BundledLicenses, type License} from '../../src/model/licenses';
import {PROJECT_DIRECTORY, type BuildStep} from './buildStep';

interface PackageManifest {
  name: string;
  license?: string | {type: string};
  homepage?: string;
  dependencies?: Record<string, string>;
}

const LICENSE_FILE_PATTERN = /^(licen[sc]e|copying|notice)/i;
/** The dependencies of these packages are build tools, Node adapters or unused modules. */
const SELF_CONTAINED_PACKAGES = [
  'axios',
  'pyodide',
  'react-native',
  'react-native-nitro-sqlite',
  'react-native-worklets',
];

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Follows Node's lookup, since `require.resolve` fails where `exports` hides package.json. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const directory = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(directory)) {
    return directory;
  }
  if (fromDirectory === PROJECT_DIRECTORY) {
    throw new Error(`package is not installed: name=${name}`);
  }
  return findPackageDirectory(name, path.dirname(fromDirectory));
}

function readPackageLicense(directory: string): License {
  const {name, license = 'See the text', homepage} = readManifest(directory);
  const terms = typeof license === 'string' ? license : license.type;
  const texts = readdirSync(directory, {withFileTypes: true})
    .filter(entry => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map(entry => readFileSync(path.join(directory, entry.name), 'utf8').trim());
  return {
    name,
    terms,
    text: texts.join('\n\n') || `${terms}\n${homepage ?? `https://www.npmjs.com/package/${name}`}`,
  };
}

function listCodeLicenses(): License[] {
  const directories = new Set([PROJECT_DIRECTORY]);
  for (const directory of directories) {
    const {name, dependencies = {}} = readManifest(directory);
    if (!SELF_CONTAINED_PACKAGES.includes(name)) {
      Object.keys(dependencies)
        .filter(dependency => !dependency.startsWith('@types/'))
        .forEach(dependency => directories.add(findPackageDirectory(dependency, directory)));
    }
  }
  directories.delete(PROJECT_DIRECTORY);
  const licensesByName = new Map(
    [...directories].map(readPackageLicense).map(license => [license.name, license]),
  );
  return [...licensesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
}

function readFontLicense(name: string, fileName: string): License {
  const text = readFileSync(path.join(PROJECT_DIRECTORY, 'src/assets/fonts', fileName), 'utf8');
  return {name, terms: 'OFL-1.1', text};
}

function listDataLicenses(): License[] {
  return [
    {
      name: 'EPSG Geodetic Parameter Dataset',
      terms: 'EPSG Terms of Use',
      text: 'The EPSG Dataset is owned by the International Association of Oil & Gas Producers (IOGP). Mensula holds a selection of it, converted to PROJ strings.\n\nhttps://epsg.org/terms-of-use.html',
    },
    {
      name: 'GeoNames',
      terms: 'CC-BY-3.0',
      text: 'Place names and positions are from GeoNames. Mensula holds a selection of them, indexed for search.\n\nhttps://www.geonames.org\nhttps://creativecommons.org/licenses/by/3.0/',
    },
    readFontLicense('Inter', 'Inter-LICENSE.txt'),
    readFontLicense('JetBrains Mono', 'JetBrainsMono-LICENSE.txt'),
  ];
}

/** Writes the licences that the About screen shows. */
export const buildLicensesAssets: BuildStep = async outputDirectory => {
  const licenses: BundledLicenses = {data: listDataLicenses(), code: listCodeLicenses()};
  writeFileSync(path.join(outputDirectory, LICENSES_ASSET_NAME), JSON.stringify(licenses));
};
