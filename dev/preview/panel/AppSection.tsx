import { SCENARIO_NAMES } from '../../scenarios/loadScenario';
import type { PreviewHandle } from '../PreviewHandle';
import { ButtonRow, createOptions, Section, SegmentedField, SelectField } from './controls';

const LOCALES = ['en-GB', 'en-US', 'de-DE', 'fr-FR'];

function reloadWithParam(name: string, value: string) {
  const searchParams = new URLSearchParams(location.search);
  if (value) {
    searchParams.set(name, value);
  } else {
    searchParams.delete(name);
  }
  location.search = searchParams.toString();
}

export function AppSection({ handle }: { handle: PreviewHandle }) {
  const { appInfo, backgroundScheduler, lifecycle, locale } = handle.services;
  const { languageTag } = locale.getSettings();
  const scenario = new URLSearchParams(location.search).get('scenario') ?? '';

  async function reinstallApp() {
    await handle.eraseData();
    location.reload();
  }

  return (
    <Section title="App">
      <SelectField
        label="Scenario"
        options={{ '': 'None (data is saved)', ...createOptions(SCENARIO_NAMES) }}
        value={scenario}
        onChange={(name: string) => reloadWithParam('scenario', name)}
      />
      <SelectField
        label="Locale"
        options={createOptions([...LOCALES, languageTag])}
        value={languageTag}
        onChange={tag => reloadWithParam('locale', tag)}
      />
      <SegmentedField
        label="Platform"
        options={{ ios: 'iOS', android: 'Android' }}
        value={appInfo.platform}
        onChange={platform => reloadWithParam('platform', platform)}
      />
      <SegmentedField
        label="State"
        options={{ active: 'Foreground', inactive: 'Inactive', background: 'Background' }}
        value={lifecycle.getState()}
        onChange={lifecycle.setState}
      />
      <ButtonRow
        actions={{
          'Background fetch': backgroundScheduler.runTask,
          Restart: () => location.reload(),
          'Erase data': reinstallApp,
        }}
      />
    </Section>
  );
}
