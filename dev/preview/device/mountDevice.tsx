import './device.css';

import { createRoot } from 'react-dom/client';

import { App } from '../../../src/app/App';
import { createAppRuntime } from '../../../src/app/createAppRuntime';
import { loadScenario } from '../../scenarios/loadScenario';
import type { PreviewParams } from '../previewParams';
import { applyStateParams } from '../services/applyStateParams';
import { createPreviewServices } from '../services/createPreviewServices';
import { startPersistence } from '../services/startPersistence';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { emulateFontScale } from './emulateFontScale';
import { polyfillTextInput } from './polyfillTextInput';
import { SystemBars } from './SystemBars';

export async function mountDevice(container: HTMLElement, params: PreviewParams) {
  const services = createPreviewServices(params);
  const persistence = params.scenario ? null : await startPersistence(services, params);
  if (params.scenario) {
    await loadScenario(params.scenario, services);
  }
  applyStateParams(services, params);

  document.documentElement.dataset.platform = services.appInfo.platform;
  polyfillTextInput();
  emulateFontScale(services.display);

  const runtime = createAppRuntime({ ...services, DateTimePicker: BrowserDateTimePicker });
  const startup = runtime.start();
  createRoot(container).render(
    <>
      <App runtime={runtime} />
      <SystemBars services={services} />
    </>,
  );

  window.doseday = {
    services,
    runtime,
    async waitUntilIdle() {
      await startup;
      await services.notifier.waitUntilIdle();
      await runtime.waitUntilIdle();
      await persistence?.waitUntilSaved();
    },
    eraseData: async () => persistence?.eraseData(),
  };
  window.parent.doseday = window.doseday;
}
