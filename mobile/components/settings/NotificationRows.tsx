import type { ProfileChange } from '@driver-health/core/schemas/profile';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { PickerButton } from '@/components/ui/PickerButton';
import { Row } from '@/components/ui/Row';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useProfile } from '@/context/DiaryContext';
import { useToaster } from '@/context/ToasterContext';
import { NewsletterToggle } from './NewsletterToggle';
import { requestNotificationAccess, useNotificationAccess } from './useNotificationAccess';
import { useSettingChange } from './useSettingChange';

/** Drivers may be asleep at any hour; afternoon is the least likely. */
const FIRST_REMINDER_TIME = '16:00';

const WARNING = {
  icon: 'notifications-off-outline',
  iconTone: 'caution',
  titleTone: 'caution',
  chevron: true,
} as const;

export function NotificationRows(): ReactNode {
  const { tipReminder, newsletterPush } = useProfile();
  const { showFailure } = useToaster();
  const change = useSettingChange();
  const access = useNotificationAccess();
  const ask = (): Promise<void> => requestNotificationAccess().catch(showFailure);

  // The wish is kept after a refusal, so allowing notifications later is all that it takes.
  async function toggle(on: boolean, setting: ProfileChange): Promise<void> {
    await change(setting);
    if (on && access !== 'granted') await ask();
  }

  return (
    <>
      <ToggleRow
        icon="alarm-outline"
        title="Daily tip reminder"
        value={tipReminder !== null}
        onChange={(on) => toggle(on, { tipReminder: on ? FIRST_REMINDER_TIME : null })}
      />
      {tipReminder !== null && (
        <PickerButton
          mode="time"
          label={`Reminder time, ${tipReminder}`}
          value={tipReminder}
          onChange={(clock) => void change({ tipReminder: clock })}
        >
          <Row
            divided
            icon="time-outline"
            title="Reminder time"
            // Android may put it off to save power, unless the app asks for an alarm clock's permission.
            value={Platform.OS === 'android' ? `about ${tipReminder}` : tipReminder}
            valueTone="accent"
            chevron
          />
        </PickerButton>
      )}
      <NewsletterToggle onChange={(on) => toggle(on, { newsletterPush: on })} />
      {access === 'blocked' && (
        <Row
          divided
          {...WARNING}
          title="Allow notifications in system settings"
          onPress={() => Linking.openSettings().catch(showFailure)}
        />
      )}
      {access === 'askable' && (tipReminder !== null || newsletterPush) && (
        <Row divided {...WARNING} title="Allow notifications on this phone" onPress={ask} />
      )}
    </>
  );
}
