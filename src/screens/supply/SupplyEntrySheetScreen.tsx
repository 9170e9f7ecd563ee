import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../features/localization/useFormatter';
import { useMedication } from '../../features/medications/medicationsSlice';
import { describeRemaining } from '../../features/supply/describeSupply';
import { useSupplyQuery } from '../../features/supply/useSupplyStatus';
import type { ScreenProps } from '../../shared/navigation/routes';
import { joinLabels } from '../../shared/ui/joinLabels';
import { Sheet } from '../../shared/ui/sheet/Sheet';
import { useSheet } from '../../shared/ui/sheet/useSheet';
import { SheetPlaceholder } from '../../widgets/doses/SheetPlaceholder';
import { useFrozenValue } from '../../widgets/doses/useFrozenValue';
import { SupplyEntryForm } from '../../widgets/supply/SupplyEntryForm';

export function SupplyEntrySheetScreen({ route }: ScreenProps<'SupplyEntrySheet'>) {
  const { medicationId, kind, refillId } = route.params;
  const { t } = useTranslation('supply');
  const formatter = useFormatter();
  const sheet = useSheet();
  const medication = useMedication(medicationId);
  const query = useSupplyQuery(medicationId);
  const status = useFrozenValue(query.data, sheet.isClosing);
  const supply = status?.kind === 'known' ? status : null;
  const refill = supply?.refills.find(({ id }) => id === refillId);
  const newEntryTitle = t(kind === 'count' ? 'correctCount' : 'recordRefill');
  const title = refillId ? t('entry.editRefill') : newEntryTitle;

  if (!supply || (refillId && !refill)) {
    return (
      <Sheet controller={sheet} accessibilityLabel={title}>
        <SheetPlaceholder
          query={status === undefined ? query : { ...query, data: null }}
          goneTitle={t('entry.goneTitle')}
          goneMessage={t('entry.goneMessage')}
          onClose={sheet.close}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      controller={sheet}
      title={title}
      subtitle={joinLabels(medication?.name, describeRemaining(supply, formatter))}
    >
      <SupplyEntryForm
        key={`${medicationId}/${kind}/${refillId}`}
        supply={supply}
        kind={kind}
        refill={refill}
        sheet={sheet}
      />
    </Sheet>
  );
}
