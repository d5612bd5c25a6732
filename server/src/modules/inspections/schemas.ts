import { z } from 'zod';
import { idOutput, instantOutput } from '../../http/outputSchemas.ts';

export const inspectionSchema = z
  .object({ id: idOutput, signedAt: instantOutput.nullable() })
  .meta({ id: 'Inspection' });
