import './base.css';

import { parsePreviewParams } from './previewParams';

const MIN_WORKBENCH_WIDTH = 900;

async function startPreview(container: HTMLElement) {
  const params = parsePreviewParams(location.search);
  if (window.innerWidth >= MIN_WORKBENCH_WIDTH) {
    const { mountWorkbench } = await import('./panel/mountWorkbench');
    mountWorkbench(container);
  } else {
    const { mountDevice } = await import('./device/mountDevice');
    await mountDevice(container, params);
  }
}

const root = document.getElementById('root') as HTMLElement;
startPreview(root).catch((error: Error) => {
  root.className = 'startup-error';
  root.textContent = `The preview did not start.\n${error.message}`;
  reportError(error);
});
