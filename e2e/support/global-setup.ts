import { startPreviewServer } from './preview-server';

export default async function setUpPreview(): Promise<() => void> {
  const { url, stop } = await startPreviewServer();
  // Each worker reads the configuration again, with this variable set.
  process.env.PREVIEW_URL = url;
  return stop;
}
