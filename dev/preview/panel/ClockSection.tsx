import moment from 'moment-timezone';
import type { FormEvent } from 'react';

import { ButtonRow, createOptions, Section, type SectionProps, SelectField } from './controls';

const ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'UTC',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Asia/Tokyo',
  'Australia/Sydney',
  'Pacific/Auckland',
];

export function ClockSection({ services: { clock, notifier } }: SectionProps) {
  const localTime = clock.getLocalTime();
  const zone = clock.getTimeZone();

  function submitTime(event: FormEvent<HTMLFormElement>) {
    event.preventDefault();
    clock.setLocalTime(String(new FormData(event.currentTarget).get('time')));
  }

  function advanceToNextTrigger() {
    const trigger = notifier.listTriggers().find(({ fireAt }) => fireAt > clock.getNow());
    if (trigger) {
      clock.setNow(trigger.fireAt);
    }
  }

  return (
    <Section title="Clock">
      <p className="clock">
        <strong>{localTime.slice(11)}</strong> {moment.utc(localTime).format('dddd, D MMMM YYYY')}
      </p>
      <ButtonRow
        actions={{
          'Next reminder': advanceToNextTrigger,
          '+10 min': () => clock.advanceMinutes(10),
          '+1 hour': () => clock.advanceMinutes(60),
          '+1 day': () => clock.advanceMinutes(24 * 60),
        }}
      />
      <form className="field" onSubmit={submitTime}>
        <label htmlFor="clock-time">Time</label>
        <div className="buttons">
          <input
            key={localTime}
            id="clock-time"
            name="time"
            type="datetime-local"
            defaultValue={localTime}
            required
          />
          <button>Set</button>
        </div>
      </form>
      <SelectField
        label="Zone"
        options={createOptions([...ZONES, zone])}
        value={zone}
        onChange={clock.setTimeZone}
      />
    </Section>
  );
}
