// Checks the output of `npm run export:native` for development-only sources and bytecode size.
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.resolve(import.meta.dirname, '../dist/native');
const MAX_ANDROID_BYTECODE_BYTES = 5_000_000;

// Expo writes source paths relative to the project root, with a leading slash.
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e)\/|\/node_modules\/react-native-web\//;

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function readExportedJson(relativePath) {
  const filePath = path.join(EXPORT_DIRECTORY, relativePath);
  if (!existsSync(filePath)) {
    throw new Error(`${filePath} does not exist; run "npm run export:native" first.`);
  }
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function readBundle(platform) {
  const bundlePath = readExportedJson('metadata.json').fileMetadata[platform]?.bundle;
  if (!bundlePath?.endsWith('.hbc')) {
    throw new Error(`metadata.json lists no Hermes bytecode bundle for platform "${platform}".`);
  }
  const { sources } = readExportedJson(`${bundlePath}.map`);
  return {
    platform,
    byteCount: statSync(path.join(EXPORT_DIRECTORY, bundlePath)).size,
    sources: sources.map((source) => source.replaceAll('\\', '/')),
  };
}

function findViolations({ platform, byteCount, sources }) {
  const violations = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `bundle contains development-only source ${source}`);
  // A change of path format would otherwise make FORBIDDEN_SOURCE_PATTERN match nothing.
  if (!sources.includes(ENTRY_SOURCE)) {
    violations.push(`source map does not list ${ENTRY_SOURCE}; its path format is unsupported`);
  }
  if (platform === 'android' && byteCount > MAX_ANDROID_BYTECODE_BYTES) {
    violations.push(`bytecode is ${byteCount} bytes; the limit is ${MAX_ANDROID_BYTECODE_BYTES}`);
  }
  return violations;
}

for (const platform of ['android', 'ios']) {
  const bundle = readBundle(platform);
  console.log(
    `${platform}: ${formatMegabytes(bundle.byteCount)} of bytecode, ${bundle.sources.length} sources`,
  );
  for (const violation of findViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
