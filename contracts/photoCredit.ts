import { z } from 'zod';

export const photoCreditSchema = z.object({
  author: z.string().min(1),
  licence: z.string().min(1),
});
export type PhotoCredit = z.infer<typeof photoCreditSchema>;
