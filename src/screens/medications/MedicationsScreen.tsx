import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { EMPTY_COUNTS } from '../../features/history/doseCounts';
import { useMedicationCounts } from '../../features/history/historyQueries';
import { useMedications } from '../../features/medications/medicationsSlice';
import { spacing } from '../../shared/theme/metrics';
import { Banner } from '../../shared/ui/Banner';
import { EmptyState } from '../../shared/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingAddButton } from '../../shared/ui/FloatingAddButton';
import { Gutter } from '../../shared/ui/Gutter';
import { TabScreen } from '../../shared/ui/screen/TabScreen';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { LapseBanner } from '../../widgets/billing/LapseBanner';
import { useAddMedication } from '../../widgets/billing/useAddMedication';
import { DuplicateNameBanner } from '../../widgets/medications/DuplicateNameBanner';
import { MedicationCard } from '../../widgets/medications/MedicationCard';
import { useMedicationActions } from '../../widgets/medications/useMedicationActions';

const FILTERS = ['active', 'archived'] as const;

type Filter = (typeof FILTERS)[number];

export function MedicationsScreen() {
  const { t } = useTranslation(['medications', 'common']);
  const medications = useMedications();
  const { data: counts, isError, retry } = useMedicationCounts();
  const addMedication = useAddMedication();
  const { getActions, dialog } = useMedicationActions();
  const [filter, setFilter] = useState<Filter>('active');
  const lists = {
    active: medications.filter(({ active }) => active),
    archived: medications.filter(({ active }) => !active),
  };
  const emptyKind = medications.length === 0 ? 'none' : filter;

  function startAdding() {
    setFilter('active');
    addMedication();
  }

  const header = (
    <View style={styles.header}>
      <Gutter>
        <SegmentedControl<Filter>
          accessibilityLabel={t('filter.label')}
          options={FILTERS.map(value => ({
            value,
            label: t(`filter.${value}`, { count: lists[value].length }),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </Gutter>
      {filter === 'active' && <LapseBanner />}
      {filter === 'active' && <DuplicateNameBanner />}
      {isError && (
        <Gutter>
          <Banner
            tone="error"
            message={t('countsFailed')}
            action={{ label: t('common:retry'), onPress: retry }}
          />
        </Gutter>
      )}
    </View>
  );

  return (
    <TabScreen
      title={t('title')}
      isScrollable={false}
      floatingAction={
        lists[filter].length > 0 && (
          <FloatingAddButton accessibilityLabel={t('add')} onPress={startAdding} />
        )
      }
    >
      <FlatList
        data={lists[filter]}
        contentContainerStyle={styles.content}
        ListHeaderComponent={medications.length > 0 ? header : null}
        ListEmptyComponent={
          <EmptyState
            illustration={emptyKind === 'archived' ? 'archive' : 'medications'}
            title={t(`empty.${emptyKind}.title`)}
            message={t(`empty.${emptyKind}.message`)}
            action={
              emptyKind === 'archived'
                ? undefined
                : { label: t('add'), icon: Plus, onPress: startAdding }
            }
          />
        }
        renderItem={({ item }) => (
          <MedicationCard
            medication={item}
            actions={getActions(item)}
            todayCounts={counts && (counts.today[item.id] ?? EMPTY_COUNTS)}
            recentCounts={counts && (counts.recent[item.id] ?? EMPTY_COUNTS)}
          />
        )}
      />
      {dialog}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { gap: spacing.md },
});
