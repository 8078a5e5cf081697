import { z } from 'zod';

export const timetableSchema = z.object({});
