import { useTranslation } from 'react-i18next';

import { useDoseDetails } from '../../features/doses/doseQueries';
import { useMedication } from '../../features/medications/medicationsSlice';
import type { ScreenProps } from '../../shared/navigation/routes';
import { Sheet } from '../../shared/ui/sheet/Sheet';
import { useSheet } from '../../shared/ui/sheet/useSheet';
import { DoseSheetContent } from '../../widgets/doses/DoseSheetContent';
import { SheetPlaceholder } from '../../widgets/doses/SheetPlaceholder';
import { useFrozenValue } from '../../widgets/doses/useFrozenValue';

function DoseSheet({ eventId }: { eventId: string }) {
  const { t } = useTranslation('doses');
  const sheet = useSheet();
  const query = useDoseDetails(eventId);
  const details = useFrozenValue(query.data, sheet.isClosing);
  const medication = useMedication(details?.event.medicationId);

  return (
    <Sheet controller={sheet} accessibilityLabel={t('sheet.title')}>
      {details && medication ? (
        <DoseSheetContent {...details} medication={medication} sheet={sheet} />
      ) : (
        <SheetPlaceholder
          query={query}
          goneTitle={t('sheet.goneTitle')}
          goneMessage={t('sheet.goneMessage')}
          onClose={sheet.close}
        />
      )}
    </Sheet>
  );
}

/** A notification can replace the route's params. The key then discards the other dose's state. */
export function DoseSheetScreen({ route }: ScreenProps<'DoseSheet'>) {
  return <DoseSheet key={route.params.eventId} eventId={route.params.eventId} />;
}
