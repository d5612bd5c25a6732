import type { MutationDefinition } from '../mutation';
import { accountMutations } from './account';
import { billingMutations } from './billing';
import { clientMutations } from './clients';
import { estimateMutations } from './estimates';
import { inspectionMutations } from './inspections';
import { inventoryMutations } from './inventory';
import { jobMutations } from './jobs';
import { photoMutations } from './photos';
import { serviceMutations } from './services';
import { sopMutations } from './sops';

const mutations = {
  ...accountMutations,
  ...billingMutations,
  ...clientMutations,
  ...estimateMutations,
  ...inspectionMutations,
  ...inventoryMutations,
  ...jobMutations,
  ...photoMutations,
  ...serviceMutations,
  ...sopMutations,
};

export type MutationType = keyof typeof mutations;

export type MutationPayload<Type extends MutationType> = Parameters<
  (typeof mutations)[Type]['apply']
>[0];

const definitionsByType: Record<string, MutationDefinition<unknown>> = mutations;

export function getMutationDefinition(type: string): MutationDefinition<unknown> {
  const definition = definitionsByType[type];
  if (!definition) throw new Error(`No mutation has the type ${type}.`);
  return definition;
}
