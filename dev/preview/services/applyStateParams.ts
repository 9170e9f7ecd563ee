import type { PreviewParams } from '../previewParams';
import type { FakeServices } from '../../fakes/createFakeServices';

export const SLOW_DELAY_MS = 1500;
const SLOW_STATEMENT_DELAY_MS = 150;

function applyNotifierParams({ notifier }: FakeServices, params: PreviewParams) {
  if (params.permission) {
    notifier.setPermission(params.permission);
  }
  const current = notifier.getState().restrictions;
  const {
    channel = current.channel,
    exactAlarms = current.exactAlarms,
    battery = current.battery,
  } = params;
  notifier.setRestrictions({ channel, exactAlarms, battery });
}

function applyBillingParams({ billing }: FakeServices, params: PreviewParams) {
  billing.setPlus(params.plus ?? billing.hasPlus());
  if (params.billing === 'slow') {
    billing.setDelay(SLOW_DELAY_MS);
  } else if (params.billing === 'paused') {
    billing.pause();
  } else if (params.billing) {
    billing.setOutcome(params.billing);
  }
}

function applyAuthenticationParam({ authenticator }: FakeServices, params: PreviewParams) {
  if (params.authentication === 'noPasscode') {
    authenticator.setDeviceSecure(false);
  } else if (params.authentication === 'paused') {
    authenticator.pause();
  } else if (params.authentication) {
    authenticator.setResult(params.authentication);
  }
}

function applyDatabaseParam({ database }: FakeServices, params: PreviewParams) {
  const effects = {
    openFailure: () => database.failAlways('open'),
    readFailure: () => database.failAlways('read'),
    writeFailure: () => database.failAlways('write'),
    slow: () => database.setDelay(SLOW_STATEMENT_DELAY_MS),
    paused: () => database.pause(),
  };
  if (params.database) {
    effects[params.database]();
  }
}

/** Puts the fakes in the state that the URL asks for, over a scenario or the saved state. */
export function applyStateParams(services: FakeServices, params: PreviewParams) {
  applyNotifierParams(services, params);
  applyBillingParams(services, params);
  applyAuthenticationParam(services, params);
  applyDatabaseParam(services, params);
}
