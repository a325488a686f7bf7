import { z } from 'zod';

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    detail: z.string(),
    parameter: z.string().optional().describe('The query parameter, header or field at fault.'),
  })
  .meta({ id: 'Problem', description: 'An RFC 9457 problem document.' });

export type Problem = z.infer<typeof problemSchema>;

/** An error that the error handler sends to the client as a problem document. */
export class ProblemError extends Error {
  constructor(
    readonly status: number,
    detail: string,
    readonly parameter?: string,
  ) {
    super(detail);
  }
}

export class UnknownIdError extends ProblemError {
  constructor(parameter: string, id: string) {
    super(404, `${parameter}: unknown id ${JSON.stringify(id)}`, parameter);
  }
}
