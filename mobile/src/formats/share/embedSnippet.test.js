import { createEmbedSnippet } from './embedSnippet';

test('the title stays text in the snippet', () => {
  const snippet = createEmbedSnippet({ title: '"><b>R&D', webLink: 'https://snipfold.test/v/a' });

  expect(snippet).toContain('title="&#34;&#62;&#60;b&#62;R&#38;D"');
});
