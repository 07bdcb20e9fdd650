const escapeHtml = (text) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** Returns the HTML of a responsive frame that shows the shared book. */
export function createEmbedSnippet({ title, webLink }) {
  const attributes = {
    src: `${webLink}?embed=1`,
    title,
    style: 'width:100%;aspect-ratio:4/3;min-height:360px;border:0',
    loading: 'lazy',
  };
  const attributeList = Object.entries(attributes).map(
    ([name, value]) => `${name}="${escapeHtml(value)}"`,
  );
  return `<iframe ${attributeList.join(' ')} allowfullscreen></iframe>`;
}
