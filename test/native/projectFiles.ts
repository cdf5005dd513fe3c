import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function resolveProjectPath(relativePath: string): string {
  return path.join(PROJECT_ROOT, relativePath);
}

/** Omits XML comments and the whitespace between tags, and collapses all other whitespace. */
export function readProjectFile(relativePath: string): string {
  return readFileSync(resolveProjectPath(relativePath), 'utf8')
    .replace(/<!--.*?-->/gs, '')
    .replace(/\s+/g, ' ')
    .replace(/> </g, '><');
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(content: string, pattern: RegExp): (string | undefined)[] {
  return Array.from(content.matchAll(pattern), match => match[1]);
}

/** Reads the IHDR chunk, in which bit 2 of the color type indicates an alpha channel. */
export function readPngHeader(relativePath: string) {
  const bytes = readFileSync(resolveProjectPath(relativePath));
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: (bytes.readUInt8(25) & 0b100) !== 0,
  };
}

export const APP_NAME: string = JSON.parse(readProjectFile('app.json')).name;
export const APP_VERSION: string = JSON.parse(readProjectFile('package.json')).version;
export const FONT_FILE_NAMES = readdirSync(resolveProjectPath('assets/fonts')).filter(fileName =>
  fileName.endsWith('.ttf'),
);
