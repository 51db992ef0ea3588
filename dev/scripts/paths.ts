import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
/** Ignored by Git. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data');
export const WEB_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'web/dist');
export const PREVIEW_BUILD_DIRECTORY = path.join(DATA_DIRECTORY, 'preview');
