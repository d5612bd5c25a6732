import type { Dependencies, ShopScope } from '../../context.ts';
import { updateRecord } from '../../db/records.ts';
import { writeShop } from '../../db/writeShop.ts';
import { getLocalDate } from '../../domain/dates.ts';
import type { ClientReply } from '../../domain/estimates.ts';
import { freeTextInput } from '../../http/inputSchemas.ts';
import type { FileResult } from '../../http/responseFormats.ts';
import { recordClientActivity } from '../clients/service.ts';
import { loadEstimateDocument, type EstimateDocument } from '../estimates/document.ts';
import { estimates } from '../estimates/tables.ts';
import { createShopScope, getShop } from '../shops/service.ts';
import { findEstimateLink } from './links.ts';
import { getAllowedDecisions, getPageState, type PageState } from './pageState.ts';
import { createPageView, NOT_FOUND_VIEW } from './pageView.ts';
import { renderPage } from './renderPage.ts';
import type { EstimateLinkRow } from './tables.ts';

type ReplyInput = Omit<ClientReply, 'at'>;

const NOTE_ERROR = 'This note is too long, or has characters that we can’t save. Please edit it.';

async function createLinkScope(
  dependencies: Dependencies,
  link: EstimateLinkRow,
): Promise<ShopScope> {
  return createShopScope(dependencies, await getShop(dependencies, link.shopId), null);
}

async function loadPage(
  scope: ShopScope,
  link: EstimateLinkRow,
): Promise<{ state: PageState; document: EstimateDocument }> {
  const document = await loadEstimateDocument(scope, link.estimateId);
  const today = getLocalDate(scope.getNow(), scope.shop.timeZone);
  return { state: getPageState(document, link.revision, today), document };
}

/** Only reads: mail scanners and link previews open links before the client does. */
export async function getEstimatePage(
  dependencies: Dependencies,
  token: string,
): Promise<FileResult> {
  const link = await findEstimateLink(dependencies, token);
  if (!link) return renderPage(NOT_FOUND_VIEW, 404);
  const { state, document } = await loadPage(await createLinkScope(dependencies, link), link);
  return renderPage(createPageView(state, document), 200);
}

/** Saves `reply` unless the page's state, read under the shop's write lock, forbids it. */
async function saveReply(
  scope: ShopScope,
  link: EstimateLinkRow,
  reply: ReplyInput,
): Promise<void> {
  await writeShop(scope, async (write) => {
    const { state, document } = await loadPage(write, link);
    if (getAllowedDecisions(state)[reply.decision]) {
      const clientReply = { ...reply, at: write.editedAt };
      await updateRecord(write, estimates, link.estimateId, { clientReply });
      await recordClientActivity(write, `estimate.${reply.decision}_by_client`, document.estimate);
    }
    return link.estimateId;
  });
}

/** Redirects to the page, which shows the saved reply or the reason that none was possible. */
export async function submitReply(
  dependencies: Dependencies,
  token: string,
  reply: ReplyInput,
): Promise<FileResult> {
  const link = await findEstimateLink(dependencies, token);
  if (!link) return renderPage(NOT_FOUND_VIEW, 404);
  const scope = await createLinkScope(dependencies, link);

  // A browser submits each line break as CRLF, but counts it as one character for `maxlength`.
  const note = freeTextInput.safeParse(reply.note.replaceAll('\r\n', '\n'));
  if (!note.success) {
    const { state, document } = await loadPage(scope, link);
    const view = createPageView(state, document, { note: reply.note, error: NOTE_ERROR });
    return renderPage(view, 422);
  }
  await saveReply(scope, link, { decision: reply.decision, note: note.data });
  return { status: 303, content: '', headers: { Location: `./${token}` } };
}
