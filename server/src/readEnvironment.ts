import type { z } from 'zod/v3';

import { createValidationError } from './errorResponses';

/** Parses `process.env`, and throws an error that names each invalid variable. */
export function readEnvironment<Output>(schema: z.ZodType<Output, z.ZodTypeDef, unknown>): Output {
  const result = schema.safeParse(process.env);
  if (!result.success) {
    throw createValidationError(result.error);
  }
  return result.data;
}
