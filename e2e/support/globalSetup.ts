import { serveExportedPreview } from '../../dev/exportedPreview';

export default async function startPreview() {
  const preview = await serveExportedPreview('development');
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
