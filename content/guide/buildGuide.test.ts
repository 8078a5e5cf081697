import { appendFileSync, cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';
import { parseDocument } from 'yaml';

import { createTemporaryDirectory } from '../../test/support/createTemporaryDirectory';
import { buildGuide, GUIDE_DIRECTORY } from './buildGuide';

const LAKE_AREA = [8.25, 46.87, 8.66, 47.1];

let directory;

beforeEach(() => {
  directory = createTemporaryDirectory();
  cpSync(GUIDE_DIRECTORY, directory, { recursive: true });
});

function editYaml(fileName, edit) {
  const path = join(directory, fileName);
  const document = parseDocument(readFileSync(path, 'utf8'));
  edit(document);
  writeFileSync(path, document.toString());
}

/** A `value` of undefined removes the field. */
function setField(fileName, fieldPath, value) {
  const keys = fieldPath.split('.');
  editYaml(fileName, (document) =>
    value === undefined ? document.deleteIn(keys) : document.setIn(keys, value),
  );
}

async function expectRejection(...messageParts) {
  const error = await buildGuide(LAKE_AREA, directory).catch((reason) => reason);
  for (const messagePart of messageParts) {
    expect(error.message).toContain(messagePart);
  }
}

describe('rejects, naming the file and field', () => {
  test.each([
    ['an invalid phone number of a port', 'ports.yaml', 'sisikon.phone', '041 820 33 45', 'E.164'],
    ['an unknown short phone number', 'contacts.yaml', 'police.phone', '911', 'E.164'],
    ['a missing translation', 'landmarks.yaml', 'kkl.description.de', undefined, 'string'],
    ['a missing list of sources', 'articles.yaml', 'anchoring.sources', undefined, 'at least one'],
    ['an empty list of sources', 'ports.yaml', 'treib.sources', [], 'at least one'],
    ['an unknown source', 'contacts.yaml', 'rega.sources', ['hearsay'], 'no source "hearsay"'],
    ['a source without a date', 'sources.yaml', 'bsv.date', undefined, 'YYYY'],
    ['a position north of the lake area', 'ports.yaml', 'meggen.lat', 47.1001, 'lake area'],
    ['a position west of the lake area', 'landmarks.yaml', 'pilatus.lon', 8.2499, 'lake area'],
    ['a website that is no address', 'ports.yaml', 'treib.website', 'treib', 'URL'],
    ['a contradictory guest flag', 'ports.yaml', 'buochs.hasGuestBerths', false, 'agrees'],
  ])('%s', async (_title, fileName, fieldPath, value, reason) => {
    setField(fileName, fieldPath, value);
    await expectRejection(fileName, fieldPath, reason);
  });

  test('a misspelt field', async () => {
    setField('ports.yaml', 'treib.depth', 2);
    await expectRejection('ports.yaml', 'treib', '"depth"');
  });

  test('a photo that does not exist', async () => {
    setField('ports.yaml', 'treib.photo', { file: 'treib.jpg', author: 'A', licence: 'CC0' });
    await expectRejection('ports.yaml', 'treib.photo.file', 'does not exist');
  });

  test('a photo without a licence', async () => {
    setField('ports.yaml', 'treib.photo', { file: 'shore-zones.svg', author: 'A' });
    await expectRejection('ports.yaml', 'treib.photo.licence');
  });

  test('a landmark with neither a scene nor a photo', async () => {
    editYaml('landmarks.yaml', (document) => document.set('lion', document.toJS().kkl));
    await expectRejection('landmarks.yaml', 'lion.photo');
  });

  test('a signal without a picture', async () => {
    setField('articles/signs.signals.yaml', '0.signals.0.picture', 'sign-unknown');
    await expectRejection('signs.signals.yaml', 'signals[0].picture', 'sign-unknown');
  });

  test('an article without its German text', async () => {
    rmSync(join(directory, 'articles/anchoring.de.md'));
    await expectRejection('anchoring.de.md', 'bodyMarkdownText');
  });

  test('a library without the article that ports link to', async () => {
    setField('articles.yaml', 'visiting-boats', undefined);
    await expectRejection('articles.yaml', 'visiting-boats');
  });

  test.each([
    ['a link to an unknown article', '[Tides](article:tides)', 'link "article:tides"'],
    ['a link with another scheme', '[Call](tel:112)', 'link "tel:112"'],
    ['a broken link in a table', '| A |\n| - |\n| [B](article:tides) |', 'link "article:tides"'],
    ['a missing image', '![Tides](tides.svg)', 'image "tides.svg"'],
    ['an image without a caption', '![](shore-zones.svg)', 'no caption'],
    ['an HTML block', '<div>Text</div>', 'raw HTML'],
    ['inline HTML', 'Some <b>bold</b> text', 'raw HTML "<b>"'],
    ['Markdown that the app does not render', 'Some `code`', 'codespan'],
  ])('%s', async (_title, markdownText, reason) => {
    appendFileSync(join(directory, 'articles/anchoring.en.md'), `\n${markdownText}\n`);
    await expectRejection('anchoring.en.md', reason);
  });
});

describe('with one port and one article', () => {
  const PORT = { name: 'Test', type: 'harbour', lat: 47.1, lon: 8.25, sources: ['bsv'] };

  async function buildSmallGuide(port, markdownText = 'Text') {
    writeFileSync(join(directory, 'ports.yaml'), JSON.stringify({ test: port }));
    writeFileSync(join(directory, 'landmarks.yaml'), '{}');
    editYaml('articles.yaml', (document) => {
      document.contents = { 'visiting-boats': document.toJS()['visiting-boats'] };
    });
    writeFileSync(join(directory, 'articles/visiting-boats.en.md'), markdownText);
    writeFileSync(join(directory, 'articles/visiting-boats.de.md'), markdownText);
    const { content, files } = await buildGuide(LAKE_AREA, directory);
    return { port: content.ports[0], article: content.articles[0], files };
  }

  test('accepts a position on the edge of the lake area', async () => {
    const { port } = await buildSmallGuide(PORT);
    expect(port).toMatchObject({ lat: 47.1, lon: 8.25 });
  });

  test('leaves omitted values unknown', async () => {
    const { port } = await buildSmallGuide(PORT);
    expect(port).toMatchObject({
      mooringCount: null,
      guestBerths: null,
      hasGuestBerths: null,
      depthM: null,
      phone: null,
    });
  });

  test('lists unconfirmed facilities among the facilities', async () => {
    const { port } = await buildSmallGuide({
      ...PORT,
      facilities: ['crane'],
      unconfirmedFacilities: ['fuel'],
    });
    expect(port).toMatchObject({ facilities: ['fuel', 'crane'], unconfirmedFacilities: ['fuel'] });
  });

  test('replaces the illustration with a credited photo', async () => {
    const create = { width: 60, height: 40, channels: 3, background: 'blue' };
    await sharp({ create }).toFile(join(directory, 'images/test.jpg'));
    const photo = { file: 'test.jpg', author: 'A. Muster', licence: 'CC BY 4.0' };

    const { port, files } = await buildSmallGuide({ ...PORT, photo });

    expect(port.photoCredit).toEqual({ author: 'A. Muster', licence: 'CC BY 4.0' });
    expect((await sharp(files[port.photoPath]).metadata()).format).toBe('jpeg');
  });

  test('points the image of an article at its file in the pack', async () => {
    const { article, files } = await buildSmallGuide(PORT, '![Zones](shore-zones.svg)');
    expect(article.bodyMarkdownText.en).toBe('![Zones](images/articles/shore-zones.png)');
    expect(Object.keys(files)).toContain('images/articles/shore-zones.png');
  });
});
