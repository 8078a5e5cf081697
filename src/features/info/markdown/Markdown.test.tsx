import { render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../../i18n/createI18n';
import { Markdown } from './Markdown';

jest.mock('../../content-pack/usePack', () => ({
  usePack: () => ({ getFileUrl: (path) => `file:///pack/${path}` }),
}));

async function renderMarkdown(markdownText) {
  const onOpenLink = jest.fn();
  await render(
    <I18nextProvider i18n={createI18n('en')}>
      <Markdown markdownText={markdownText} onOpenLink={onOpenLink} />
    </I18nextProvider>,
  );
  return { onOpenLink };
}

function listImageUrls() {
  return screen.root.queryAll(({ type }) => type === 'Image').map(({ props }) => props.source.uri);
}

function listElementsByRole(role) {
  return screen.root.queryAll(({ props }) => props.role === role);
}

test('renders a heading', async () => {
  await renderMarkdown('## Right *of* way');
  expect(screen.getByRole('heading', { name: 'Right of way' })).toBeOnTheScreen();
});

test('numbers an ordered list from its start', async () => {
  await renderMarkdown('3. Point\n4. Stop');
  expect(screen.root).toHaveTextContent('3Point4Stop');
});

test('renders a nested list', async () => {
  await renderMarkdown('- Boats\n  - Motor');
  expect(listElementsByRole('list')[1]).toHaveTextContent('•Motor');
});

test('renders a table row by row', async () => {
  await renderMarkdown('| Zone | CHF |\n| - | - |\n| Inner | **150** |');
  const [headerRow, bodyRow] = listElementsByRole('row');
  expect(headerRow).toHaveTextContent('ZoneCHF');
  expect(bodyRow).toHaveTextContent('Inner150');
});

test('renders an image from the pack with its caption', async () => {
  await renderMarkdown('![The zones](images/zones.png)');
  expect(listImageUrls()).toEqual(['file:///pack/images/zones.png']);
  expect(screen.getByText('The zones')).toBeOnTheScreen();
});

test.each(['../outside.png', 'https://example.org/a.png'])(
  'loads no image from %s',
  async (path) => {
    await renderMarkdown(`![Caption](${path})`);
    expect(listImageUrls()).toEqual([]);
  },
);

test.each([
  ['See [this](article:signs).', { kind: 'article', articleId: 'signs' }],
  ['[this](app:emergency)', { kind: 'emergency' }],
  ['[this](https://example.org/a)', { kind: 'website', url: 'https://example.org/a' }],
])('opens the link in %s', async (markdownText, expectedLink) => {
  const { onOpenLink } = await renderMarkdown(markdownText);
  await userEvent.press(screen.getByRole('link', { name: 'this' }));
  expect(onOpenLink).toHaveBeenCalledWith(expectedLink);
});

test('shows a link with another scheme as plain text', async () => {
  await renderMarkdown('[Pay](tel:0900123456)');
  expect(screen.getByText('Pay')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('renders no HTML', async () => {
  await renderMarkdown('<script>alert(1)</script>\n\nKeep <b>clear</b> <img src="a.png">');
  expect(screen.root).toHaveTextContent('Keep clear');
});

test('keeps special characters as written', async () => {
  await renderMarkdown('Wind & waves: "speed" < 10 \\*');
  expect(screen.root).toHaveTextContent('Wind & waves: "speed" < 10 *');
});

test('a second tap unchecks an item', async () => {
  await renderMarkdown('- [ ] Dry');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Dry' }));
  expect(screen.getByRole('checkbox')).toBeChecked();
  await userEvent.press(screen.getByRole('checkbox'));
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});
