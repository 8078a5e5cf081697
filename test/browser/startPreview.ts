import { servePreview } from '../../dev/browser/servePreview';
import buildTestPack from '../support/buildTestPack';
import { TEST_PACK_DIRECTORY } from '../support/testPackDirectory';

export default async function startPreview() {
  buildTestPack();
  globalThis.previewServer = await servePreview({
    packDirectory: TEST_PACK_DIRECTORY,
    outputDirectory: 'build/test-preview',
  });
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
