import type { ApiRequest } from '@/backend/request';
import type { Shop } from '@/backend/types';
import type { PhotoFilesAdapter } from '@/device/adapters';
import type { RecordChanges, Replica } from './replica';

/** Photos have their own lane, so that a slow or failing upload holds up no other write. */
export type Lane = 'records' | 'photos';

export interface MutationContext {
  replica: Replica;
  shop: Shop;
  userId: string;
  editedAt: string;
}

/** A mutation in the user's words. `content` is what they entered. */
export interface MutationDescription {
  title: string;
  content?: string;
}

export interface MutationDefinition<Payload> {
  lane?: Lane;
  /** Adds to the payload, as it is queued, what the phone shows now and may not show later. */
  capture?(payload: Payload, context: MutationContext): Payload;
  createRequest(payload: Payload, photoFiles: PhotoFilesAdapter): ApiRequest | Promise<ApiRequest>;
  /** Predicts the server's result. It runs again after each pull, when its record may be gone. */
  apply(payload: Payload, context: MutationContext): RecordChanges;
  describe(payload: Payload, context: MutationContext): MutationDescription;
  /** Later mutations that mention one of these ids depend on this one. */
  getCreatedIds?(payload: Payload): string[];
  /** True if `payload` overwrites all that `previousPayload` writes, which then leaves the queue. */
  supersedes?(payload: Payload, previousPayload: Payload): boolean;
}

/** Stored on the phone, so a change to a type's name or payload needs a SQLite migration. */
export interface Mutation {
  /** Also the idempotency key. */
  id: string;
  type: string;
  payload: unknown;
  lane: Lane;
  userId: string;
  editedAt: string;
  createdIds: string[];
  description: MutationDescription;
  /** An acknowledged mutation stays applied until the pull that contains its effect is stored. */
  state: 'pending' | 'acknowledged' | 'rejected';
  /** The problem code of a rejected mutation. */
  errorCode: string | null;
}

export function defineMutation<Payload>(
  definition: MutationDefinition<Payload>,
): MutationDefinition<Payload> {
  return definition;
}

const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export function getMentionedIds(mutation: Mutation): string[] {
  return JSON.stringify(mutation.payload).match(ID_PATTERN) ?? [];
}

/** A record can refer to a photo that has not uploaded, so it never depends on one. */
export function dependsOn(mutation: Mutation, earlierMutation: Mutation): boolean {
  if (earlierMutation.lane === 'photos' && mutation.lane === 'records') return false;
  const { createdIds } = earlierMutation;
  return createdIds.length > 0 && getMentionedIds(mutation).some((id) => createdIds.includes(id));
}

/** Returns `mutation` and the later ones in `queue` that depend on it, directly or not. */
export function getWithDependents(queue: readonly Mutation[], mutation: Mutation): Mutation[] {
  const group = [mutation];
  for (const later of queue.slice(queue.findIndex(({ id }) => id === mutation.id) + 1)) {
    if (group.some((member) => dependsOn(later, member))) group.push(later);
  }
  return group;
}
