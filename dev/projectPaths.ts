import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const SAMPLE_DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/sample-data');
export const FONT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'src/assets/fonts');
export const PREVIEW_BUNDLE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/preview');
