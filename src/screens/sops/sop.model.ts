import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { LIMITS } from '@domain/limits';
import type { Sop } from '@/backend/types';
import { createIntegerSchema } from '@/components/forms/numberSchemas';
import {
  allowBlank,
  createOptionalTextSchema,
  createTextSchema,
  nameSchema,
} from '@/components/forms/textSchemas';
import type { ListSection } from '@/components/list/ListScreen';
import { i18n } from '@/i18n/i18n';
import type { SopFields } from '@/sync/mutations/sops';

export const sopSchema = z.object({
  title: nameSchema,
  category: createOptionalTextSchema(LIMITS.nameLength).transform((category) => category ?? ''),
  steps: z.array(
    z.object({
      id: z.string(),
      text: createTextSchema(LIMITS.freeTextLength),
      photoKey: z.string().nullable(),
      minutes: allowBlank(createIntegerSchema({ max: LIMITS.durationMin })),
    }),
  ),
});

export type SopValues = z.input<typeof sopSchema>;
export type StepValues = SopValues['steps'][number];
export type SopControl = Control<SopValues, unknown, SopFields>;

export function createStepValues(id: string): StepValues {
  return { id, text: '', photoKey: null, minutes: '' };
}

export function toSopValues({ title, category, steps }: SopFields): SopValues {
  return {
    title,
    category,
    steps: steps.map((step) => ({ ...step, minutes: String(step.minutes ?? '') })),
  };
}

/** A new SOP needs step ids of its own, since a job that has both SOPs ticks each step by its id. */
export function withNewStepIds(sop: SopFields, createId: () => string): SopFields {
  return { ...sop, steps: sop.steps.map((step) => ({ ...step, id: createId() })) };
}

export function copySop({ title, category, steps }: SopFields, createId: () => string): SopFields {
  return withNewStepIds({ title: i18n.t('sops:copyTitle', { title }), category, steps }, createId);
}

/** Returns the photos of `sop` that `savedSop` does not have, which must be uploaded. */
export function listNewPhotoKeys(sop: SopFields, savedSop: SopFields | undefined): string[] {
  const savedKeys = new Set(savedSop?.steps.map((step) => step.photoKey));
  return sop.steps.flatMap((step) => step.photoKey ?? []).filter((key) => !savedKeys.has(key));
}

export function sumStepMinutes(sop: Pick<Sop, 'steps'>): number {
  return sop.steps.reduce((sum, step) => sum + (step.minutes ?? 0), 0);
}

export function getSopSearchText({ title, category, steps }: SopFields): string {
  return [title, category, ...steps.map((step) => step.text)].join(' ');
}

/** Returns the categories in use, in alphabetical order. Those that differ in case count as one. */
export function listCategories(sops: readonly SopFields[]): string[] {
  const categoriesByKey = new Map(sops.map(({ category }) => [category.toLowerCase(), category]));
  return [...categoriesByKey.values()].filter(Boolean).sort((a, b) => a.localeCompare(b));
}

/** Returns `sops` by title under a heading for each category. Those without one come last. */
export function groupSops<Item extends SopFields>(sops: readonly Item[]): (Item | ListSection)[] {
  const sortedSops = [...sops].sort((a, b) => a.title.localeCompare(b.title));
  return [...listCategories(sops), ''].flatMap((category) => {
    const group = sortedSops.filter((sop) => sop.category.toLowerCase() === category.toLowerCase());
    if (group.length === 0) return [];
    const sectionTitle = category || i18n.t('sops:uncategorized');
    return [{ sectionTitle, sectionDetail: String(group.length) }, ...group];
  });
}
