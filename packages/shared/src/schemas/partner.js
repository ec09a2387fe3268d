import { z } from 'zod';
import { optionalText, text } from './fields.js';
import { optionalImageAddress } from './image.js';

export const partnerChanges = z
  .object({
    name: text(120, 'Enter a name.'),
    logoUrl: optionalImageAddress,
    category: optionalText(60),
    benefit: text(300, 'Say what members get.'),
    instructions: optionalText(5000),
    active: z.boolean(),
  })
  .partial();

export const newPartner = partnerChanges.required({ name: true, benefit: true });
