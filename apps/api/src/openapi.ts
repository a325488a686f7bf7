import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { airOperations } from './air/operations.js';
import { alertOperations } from './alerts/operations.js';
import { articleOperations } from './articles/operations.js';
import { cityOperations } from './cities/operations.js';
import { pollenOperations } from './pollen/operations.js';
import { sponsorOperations } from './sponsors/operations.js';
import { statusOperations } from './status/operations.js';

const operations = [
  ...cityOperations,
  ...airOperations,
  ...pollenOperations,
  ...articleOperations,
  ...sponsorOperations,
  ...alertOperations,
  ...statusOperations,
];

export function generateOpenApiDocument(): ReturnType<OpenApiGeneratorV31['generateDocument']> {
  const generator = new OpenApiGeneratorV31(operations.map((route) => ({ type: 'route', route })));
  return generator.generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Lahor API',
      version: '1.0.0',
      description: 'Air quality and pollen for Croatia. Times are UTC; dates are Europe/Zagreb.',
    },
  });
}
