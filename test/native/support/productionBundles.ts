import { readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './expoCli';

export const PLATFORMS = ['ios', 'android'] as const;

export interface ProductionBundle {
  readonly bytecodeBytes: number;
  /** The bundled files, as paths such as `/src/startApp.tsx`. */
  readonly sources: string[];
}

export async function exportProductionBundle(platform: string): Promise<ProductionBundle> {
  // Expo requires the output to be inside the project.
  const relativeDirectory = `dist/${platform}`;
  const outputDirectory = path.join(PROJECT_DIRECTORY, relativeDirectory);
  try {
    await runExpo(
      `export --platform ${platform} --source-maps --max-workers 2 --output-dir ${relativeDirectory}`,
    );
    const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
    const bytecodePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = await readJson(`${bytecodePath}.map`);
    return { bytecodeBytes: (await stat(bytecodePath)).size, sources };
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

async function readJson(filePath: string) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}
