import { createPage, DEFAULT_COVER } from '../../src/document/factories';
import { createTestApp, openTestProject } from './testApp';

/** The background of each page of `openTestBook`, by page index. */
export const PAGE_COLORS = ['#FF0000', '#00FF00', '#0000FF', '#FFFF00', '#00FFFF'];

/**
 * Resolves to an app with an open 400×400 book, whose page ids are `page-0`, `page-1` and so on.
 *
 * @param {{ pageCount?: number, project?: object, cover?: object }} [content]
 */
export async function openTestBook({ pageCount = 4, project, cover } = {}) {
  const app = await createTestApp();
  const pages = Array.from({ length: pageCount }, (_, index) =>
    createPage({
      id: `page-${index}`,
      background: { type: 'solid', color: PAGE_COLORS[index % PAGE_COLORS.length] },
      ...(index === 0 && { ...DEFAULT_COVER, ...cover }),
    }),
  );
  const summary = await openTestProject(app, { project: { type: 'book', ...project }, pages });
  return { ...app, projectId: summary.id };
}
