/** Fails when a bundle in dist/ holds a module from dev/, and prints each platform's size. */
import { readFileSync, statSync } from 'node:fs';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readExportedJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(`dist/${path}`, 'utf8')) as Content;
}

const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  const devSources = sources.filter((source) => /^\/?dev\/|\/sql\.js\//.test(source));
  if (devSources.length > 0) {
    throw new Error(
      `${platform} bundle must not contain dev modules, found ${devSources.join(', ')}`,
    );
  }

  const paths = new Set([bundle, ...assets.map(({ path }) => path)]);
  const byteCount = [...paths].reduce((total, path) => total + statSync(`dist/${path}`).size, 0);
  console.log(
    `${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB with assets`,
  );
}
