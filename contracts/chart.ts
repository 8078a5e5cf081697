import { z } from 'zod';

export const chartSchema = z.object({});
