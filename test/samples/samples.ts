import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

function getSamplePath(relativePath: string) {
  const directory = process.env.PROVIDER_SAMPLES_DIR;
  if (!directory)
    throw new Error('Set PROVIDER_SAMPLES_DIR to the directory of recorded provider responses');
  return path.resolve(directory, relativePath);
}

/** Parses a recorded response, such as `espn/teams/nba.json`. */
export function readSample<Body = unknown>(relativePath: string): Body {
  return JSON.parse(readFileSync(getSamplePath(relativePath), 'utf8')) as Body;
}

/** Returns the relative paths of the recorded responses under `relativeDirectory`, recursively. */
export function listSamples(relativeDirectory: string) {
  return readdirSync(getSamplePath(relativeDirectory), { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => `${relativeDirectory}/${fileName}`);
}
