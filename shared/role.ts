import { z } from 'zod';

export const roleSchema = z.enum(['installer', 'advanced']);
export type Role = z.infer<typeof roleSchema>;

/** A missing or unknown claim means `installer`. */
export function parseRoleClaim(claim: unknown): Role {
  return roleSchema.catch('installer').parse(claim);
}
