import { z } from 'zod';

export const apiErrorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
    /** The fields that another device has changed meanwhile. */
    fields: z.array(z.string()).optional(),
    conflict: z.unknown().optional(),
  }),
});

export type ApiErrorDetail = z.infer<typeof apiErrorSchema>['error'];
