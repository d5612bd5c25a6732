import type { Logger } from 'pino';
import type { Pool } from 'pg';
import type { Config } from './config.ts';
import type { Database } from './db/client.ts';
import type { Role } from './domain/permissions.ts';
import type { Mailer } from './mail/mailer.ts';
import type { ShopRow } from './modules/shops/tables.ts';

export interface Dependencies {
  config: Config;
  pool: Pool;
  db: Database;
  mailer: Mailer;
  logger: Logger;
  getNow: () => Date;
  createId: () => string;
}

export interface PublicContext extends Dependencies {
  ipAddress: string;
}

export interface UserContext extends PublicContext {
  userId: string;
  tokenHash: string;
}

/** What a query inside one shop needs. `db` is the transaction during a write. */
export interface ShopScope extends Dependencies {
  shop: ShopRow;
  /** Null when no member acts, as when a customer replies to an estimate. */
  userId: string | null;
  /** When the user made the edit: the `X-Edited-At` header, capped at the server's time. */
  editedAt: string;
  idempotencyKey: string | null;
}

/** A request by an active member of a shop. */
export interface ShopContext extends UserContext, ShopScope {
  userId: string;
  role: Role;
}

/** `Context` inside `writeShop`. `changeSeq` is the stamp for every row that the write changes. */
export type Write<Context extends ShopScope = ShopScope> = Context & { changeSeq: number };
