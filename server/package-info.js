import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const VERSION = createRequire(import.meta.url)('../package.json').version;
export const WEB_FOLDER = fileURLToPath(new URL('./web/', import.meta.url));
