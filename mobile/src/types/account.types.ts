import { roleSchema } from '@boresight/shared/role';
import { z } from 'zod';

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** The last role read from an ID token. */
  role: roleSchema,
  createdAt: z.number(),
});
export type User = z.infer<typeof userSchema>;

export interface Credentials {
  email: string;
  password: string;
}
