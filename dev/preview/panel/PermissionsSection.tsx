import { Section, type SectionProps, SegmentedField } from './controls';

const RESTRICTION_OPTIONS = { allowed: 'Allowed', restricted: 'Restricted' };

export function PermissionsSection({ services: { appInfo, lifecycle, notifier } }: SectionProps) {
  const { permission, restrictions } = notifier.getState();

  // On a phone the user leaves the app to change these, and the app reads them when it returns.
  function changeInSystemSettings(applyChange: () => void) {
    const previousState = lifecycle.getState();
    lifecycle.setState('background');
    applyChange();
    lifecycle.setState(previousState);
  }

  const renderRestriction = (label: string, name: keyof typeof restrictions) => (
    <SegmentedField
      label={label}
      options={RESTRICTION_OPTIONS}
      value={restrictions[name]}
      onChange={status =>
        changeInSystemSettings(() => notifier.setRestrictions({ [name]: status }))
      }
    />
  );

  return (
    <Section title="Permissions">
      <SegmentedField
        label="Notifications"
        options={{ undetermined: 'Not asked', granted: 'Granted', denied: 'Denied' }}
        value={permission}
        onChange={status => changeInSystemSettings(() => notifier.setPermission(status))}
      />
      {appInfo.platform === 'android' && (
        <>
          {renderRestriction('Channel', 'channel')}
          {renderRestriction('Exact alarms', 'exactAlarms')}
          {renderRestriction('Battery', 'battery')}
        </>
      )}
    </Section>
  );
}
