import dayjs from 'dayjs';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { DateTimeDialog } from '@/components/forms/DateTimeDialog';
import { ListRow, SwitchRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { toLocalDate } from '@/core/dates';
import { useLocale, useSettings } from '@/core/hooks/useSettings';
import { useServices } from '@/core/services/ServicesContext';
import { localizeDigits } from '@/i18n/formatNumber';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { useReminderControls } from './useReminderControls';

/** Android 14, from which exact alarms are off until the user allows them. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;

function PermissionMessage(): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const message = t('settings.reminder.denied');
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View style={styles.permissionMessage}>
      <Text role="alert" color="textSecondary">
        {message}
      </Text>
      <Button
        variant="secondary"
        icon="open-outline"
        label={t('settings.reminder.openSystemSettings')}
        onPress={() => void openSystemSettings()}
      />
    </View>
  );
}

export function ReminderCard(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { clock } = useServices();
  const { reminderEnabled, reminderTime } = useSettings();
  const { isPermissionDenied, setEnabled, setTime } = useReminderControls();
  const [pickerValue, setPickerValue] = useState<Date>();
  const timeLabel = localizeDigits(reminderTime, locale);
  const canArriveLate = Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL;

  return (
    <>
      <Card variant="list">
        <SwitchRow
          icon="sunny-outline"
          title={t('settings.reminder.title')}
          subtitle={t('settings.reminder.hint')}
          isOn={reminderEnabled}
          onChange={setEnabled}
        />
        {isPermissionDenied && <PermissionMessage />}
        <Divider />
        <ListRow
          icon="time-outline"
          title={t('settings.reminder.time')}
          subtitle={reminderEnabled ? t('settings.reminder.daily', { time: timeLabel }) : timeLabel}
          onPress={() => setPickerValue(dayjs(`${toLocalDate(clock.getNow())}T${reminderTime}`).toDate())}
        />
      </Card>
      {reminderEnabled && canArriveLate && <Notice text={t('settings.reminder.exactAlarm')} />}
      {pickerValue && (
        <DateTimeDialog
          mode="time"
          title={t('settings.reminder.time')}
          value={pickerValue}
          onDismiss={() => setPickerValue(undefined)}
          onConfirm={(value) => {
            setPickerValue(undefined);
            setTime(dayjs(value).format('HH:mm'));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  permissionMessage: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.goldTint },
});
