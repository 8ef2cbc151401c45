// Writes the server's OpenAPI document and the app's types. With --check, fails if either is out of date.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const openApiJson = execFileSync('poetry', ['-C', 'server', 'run', 'python', '-m', 'kalitka', 'openapi'], {
  encoding: 'utf8',
  maxBuffer: 2 ** 24,
});
const typeNodes = await generateTypes(openApiJson, {
  rootTypes: true,
  rootTypesNoSchemaPrefix: true,
  defaultNonNullable: false,
});
const contentByPath = {
  'server/openapi.json': openApiJson,
  'src/domain/api.generated.ts': COMMENT_HEADER + astToString(typeNodes),
};

for (const [path, content] of Object.entries(contentByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is out of date: run \`npm run generate:api\`.`);
    process.exitCode = 1;
  }
}
