import { writeFile } from 'node:fs/promises';

import { generateOpenApiJson, OPENAPI_FILE_URL } from '../openApiDocument';

await writeFile(OPENAPI_FILE_URL, await generateOpenApiJson());
