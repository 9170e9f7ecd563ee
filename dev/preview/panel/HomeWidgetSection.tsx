import { Section, type SectionProps } from './controls';

export function HomeWidgetSection({ services }: SectionProps) {
  const snapshot = services.homeWidgetStorage.getSnapshot();
  return (
    <Section title="Home-screen widget">
      {snapshot ? (
        <pre>{JSON.stringify(JSON.parse(snapshot), null, 2)}</pre>
      ) : (
        <p className="hint">The app has stored no snapshot.</p>
      )}
    </Section>
  );
}
