import { selectPage, selectPageIds } from '../../store/editorSlice';

/**
 * Returns a sentence that counts the open book's links to `deletedPageId`, or undefined for none.
 * It reads no page from storage, so the count is a lower bound until every page is loaded.
 */
export function describeBrokenLinks(state, deletedPageId) {
  const pages = selectPageIds(state).map((pageId) => selectPage(state, pageId));
  const linkCount = pages
    .flatMap((page) => page?.layers ?? [])
    .filter(({ link }) => link?.pageId === deletedPageId).length;
  if (linkCount === 0) return undefined;
  const sentence =
    linkCount === 1 ? '1 link lost its page.' : `${linkCount} links lost their page.`;
  return pages.every(Boolean) ? sentence : `At least ${sentence}`;
}
