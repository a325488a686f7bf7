import { z } from 'zod';

export const articleCategorySchema = z
  .enum(['air', 'pollen', 'allergies', 'tips'])
  .meta({ id: 'ArticleCategory' });

export const articleSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    summary: z.string(),
    category: articleCategorySchema,
    body: z.string().describe('Markdown.'),
    publishedAt: z.iso.datetime(),
  })
  .meta({ id: 'Article' });

export type Article = z.infer<typeof articleSchema>;
