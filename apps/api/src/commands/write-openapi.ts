import { writeFile } from 'node:fs/promises';
import { generateOpenApiDocument } from '../openapi.js';

const outputFile = new URL('../../openapi.json', import.meta.url);
await writeFile(outputFile, `${JSON.stringify(generateOpenApiDocument(), null, 2)}\n`);
