import { z } from 'zod';

const EMERGENCY_CODES = ['112', '117', '118', '144', '145', '1414'] as const;

export const phoneNumberSchema = z.union([z.e164(), z.enum(EMERGENCY_CODES)], {
  error: (issue) =>
    `Expected an E.164 number or one of ${EMERGENCY_CODES.join(', ')}, received ${JSON.stringify(issue.input)}`,
});
