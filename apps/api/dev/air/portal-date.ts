import { TZDate } from '@date-fns/tz';
import { z } from 'zod';
import { TIME_ZONE } from '../../src/time/zagreb-time.js';

/** Parses the portal's DD.MM.YYYY to the start of that date in Zagreb. */
export const portalDateSchema = z
  .string()
  .regex(/^\d\d\.\d\d\.\d{4}$/)
  .transform((text) => {
    const [day, month, year] = text.split('.');
    return new TZDate(Number(year), Number(month) - 1, Number(day), TIME_ZONE);
  });
