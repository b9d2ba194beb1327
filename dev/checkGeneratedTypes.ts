/** Fails if src/api/generated.ts differs from what server/openapi.json generates. */
import {readFileSync} from 'node:fs';
import {execSync} from 'node:child_process';

const GENERATED_PATH = 'src/api/generated.ts';

const previousSource = readFileSync(GENERATED_PATH, 'utf8');
execSync('rtk-query-codegen-openapi openapi-config.js');
if (readFileSync(GENERATED_PATH, 'utf8') !== previousSource) {
  console.error(
    `${GENERATED_PATH} was out of date and has been regenerated: commit it.`,
  );
  process.exit(1);
}
