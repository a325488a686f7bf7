import { describeReadOperation } from '../http/operation.js';
import { articleSchema } from './schemas.js';

export const articleOperations = [
  describeReadOperation({
    operationId: 'listArticles',
    path: '/articles',
    summary: 'Every article with its body, newest first, in the language of Accept-Language',
    response: articleSchema.array(),
  }),
];
