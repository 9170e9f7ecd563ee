import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/metrics';
import { Button } from '../../shared/ui/Button';
import { useAddMedication } from '../billing/useAddMedication';

type TodayActionsProps = {
  /** False when the schedule's header offers Add. */
  hasAddButton: boolean;
};

/** They follow the lists, because a floating button would cover the column of check buttons. */
export const TodayActions = memo(function TodayActionsView({ hasAddButton }: TodayActionsProps) {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const addMedication = useAddMedication();
  const buttonProps = { variant: 'tinted', isCompact: true, style: styles.button } as const;
  return (
    <View style={styles.actions}>
      <Button
        {...buttonProps}
        icon={Pill}
        label={t('logDose')}
        onPress={() => navigation.navigate('ExtraDoseSheet')}
      />
      {hasAddButton && (
        <Button {...buttonProps} icon={Plus} label={t('addMedication')} onPress={addMedication} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
});
