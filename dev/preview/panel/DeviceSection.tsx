import { Section, type SectionProps, SegmentedField } from './controls';

export function DeviceSection({ services: { authenticator, display } }: SectionProps) {
  const { colorScheme, fontScale } = display.getSettings();
  return (
    <Section title="Device">
      <SegmentedField
        label="Theme"
        options={{ light: 'Light', dark: 'Dark' }}
        value={colorScheme}
        onChange={scheme => display.setSettings({ colorScheme: scheme })}
      />
      <SegmentedField
        label="Text size"
        options={{ '1.0': '100%', '1.3': '130%', '2.0': '200%' }}
        value={fontScale.toFixed(1)}
        onChange={scale => display.setSettings({ fontScale: Number(scale) })}
      />
      <SegmentedField
        label="Biometrics"
        options={{ success: 'Match', failed: 'Fail', cancelled: 'Cancel' }}
        value={authenticator.getResult()}
        onChange={authenticator.setResult}
      />
      <SegmentedField
        label="Passcode"
        options={{ set: 'Set', none: 'None' }}
        value={authenticator.hasPasscode() ? 'set' : 'none'}
        onChange={passcode => authenticator.setDeviceSecure(passcode === 'set')}
      />
    </Section>
  );
}
