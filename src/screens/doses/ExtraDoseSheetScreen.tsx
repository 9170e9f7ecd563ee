import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExtraDose } from '../../features/doses/doseQueries';
import { useMedications } from '../../features/medications/medicationsSlice';
import { getRuleAt } from '../../features/schedules/getRuleAt';
import type { ScreenProps } from '../../shared/navigation/routes';
import { useNow } from '../../shared/store/clockSlice';
import { skipToken } from '../../shared/store/defineQuery';
import { IconButton } from '../../shared/ui/IconButton';
import { Sheet } from '../../shared/ui/sheet/Sheet';
import { useSheet } from '../../shared/ui/sheet/useSheet';
import { Text } from '../../shared/ui/Text';
import { ExtraDoseForm } from '../../widgets/doses/ExtraDoseForm';
import { MedicationChooser } from '../../widgets/doses/MedicationChooser';
import { SheetMedicationHeader } from '../../widgets/doses/SheetMedicationHeader';
import { SheetPlaceholder } from '../../widgets/doses/SheetPlaceholder';
import { useFrozenValue } from '../../widgets/doses/useFrozenValue';

type ExtraDoseSheetProps = { medicationId?: string; extraDoseId?: string };

function ExtraDoseSheet({ medicationId, extraDoseId }: ExtraDoseSheetProps) {
  const { t } = useTranslation('doses');
  const sheet = useSheet();
  const now = useNow();
  const medications = useMedications();
  const query = useExtraDose(extraDoseId ?? skipToken);
  const dose = useFrozenValue(query.data, sheet.isClosing) ?? undefined;
  const activeMedications = medications.filter(({ active }) => active);
  const [chosenId, setChosenId] = useState(
    medicationId ?? (activeMedications.length === 1 ? activeMedications[0]?.id : undefined),
  );
  const shownId = extraDoseId ? dose?.medicationId : chosenId;
  const medication = medications.find(({ id }) => id === shownId);
  const canChoose = !medicationId && !extraDoseId;
  const title = t(extraDoseId ? 'extra.editTitle' : 'extra.addTitle');

  if (!medication && canChoose) {
    const subtitle =
      activeMedications.length > 0 ? 'extra.chooseMedication' : 'extra.noMedications';
    return (
      <Sheet controller={sheet} title={title} subtitle={t(subtitle)} isFullWidth>
        <MedicationChooser medications={activeMedications} onChoose={setChosenId} />
      </Sheet>
    );
  }
  if (!medication) {
    return (
      <Sheet controller={sheet} accessibilityLabel={title}>
        <SheetPlaceholder
          query={extraDoseId ? query : { ...query, data: null }}
          goneTitle={t('extra.goneTitle')}
          goneMessage={t('extra.goneMessage')}
          onClose={sheet.close}
        />
      </Sheet>
    );
  }

  const isAsNeeded = getRuleAt(medication, dose?.takenAt ?? now.dateTime).type === 'asNeeded';
  return (
    <Sheet controller={sheet} accessibilityLabel={title}>
      <SheetMedicationHeader
        medication={medication}
        action={
          canChoose &&
          activeMedications.length > 1 && (
            <IconButton
              icon={ArrowLeftRight}
              variant="filled"
              tone="secondary"
              accessibilityLabel={t('extra.changeMedication')}
              onPress={() => setChosenId(undefined)}
            />
          )
        }
      >
        <Text tone="secondary">{t(isAsNeeded ? 'extra.asNeeded' : 'extra.additional')}</Text>
      </SheetMedicationHeader>
      <ExtraDoseForm key={medication.id} medication={medication} dose={dose} sheet={sheet} />
    </Sheet>
  );
}

/** The key discards the form's state when the route's params are replaced. */
export function ExtraDoseSheetScreen({ route: { params } }: ScreenProps<'ExtraDoseSheet'>) {
  return <ExtraDoseSheet key={params?.extraDoseId ?? params?.medicationId} {...params} />;
}
