// Writes docs/openapi.json from the Flask app, then the app's API types from that file.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import openapiTypeScript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const projectRoot = new URL('..', import.meta.url);
const documentUrl = new URL('docs/openapi.json', projectRoot);
const typesUrl = new URL('src/types/api.generated.ts', projectRoot);

const document = execFileSync('poetry', ['-C', 'backend', 'run', 'python', '-m', 'dev.openapi'], {
  cwd: projectRoot,
  stdio: ['ignore', 'pipe', 'inherit'],
  maxBuffer: Infinity,
});
writeFileSync(documentUrl, document);

// With `defaultNonNullable`, a request field that has a default would become required.
const types = await openapiTypeScript(documentUrl, { defaultNonNullable: false });
writeFileSync(typesUrl, COMMENT_HEADER + astToString(types));
