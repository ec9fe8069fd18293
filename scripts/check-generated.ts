/** Fails if the OpenAPI file, the API types or the device migrations lag behind their sources. */
import { execSync } from 'node:child_process';

const GENERATED_PATHS = 'server/openapi.json lib/api/schema.generated.ts lib/database/migrations';

function hashGeneratedFiles(): string {
  return execSync(`find ${GENERATED_PATHS} -type f | sort | xargs cksum`).toString();
}

const hashesBefore = hashGeneratedFiles();
execSync('npm run --silent generate:api && npm run --silent generate:migration');
if (hashGeneratedFiles() !== hashesBefore) {
  console.error(`These were out of date, and are now regenerated: ${GENERATED_PATHS}`);
  process.exit(1);
}
