/** Returns the route that opens a project. */
export function getProjectRoute({ id, type }) {
  return { name: type === 'book' ? 'BookOverview' : 'Editor', params: { projectId: id } };
}
