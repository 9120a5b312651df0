import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSignOut } from '@/components/account/useSignOut';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { Txt } from '@/components/ui/Txt';
import { SPACE } from '@/constants/metrics';
import { useProfile } from '@/context/DiaryContext';
import manifest from '@/app.json';
import { ExportRow } from './ExportRow';
import { NotificationRows } from './NotificationRows';
import { useSettingChange } from './useSettingChange';

export function SettingsList(): ReactNode {
  const { role, email } = useProfile();
  const signOut = useSignOut();
  return (
    <>
      {role === 'driver' && <DriverCards />}
      <Card flush>
        <Row
          icon="color-palette-outline"
          title="Appearance"
          chevron
          onPress={() => router.navigate('/appearance')}
        />
      </Card>
      <Card flush eyebrow="Account">
        <Row
          icon="mail-outline"
          title="Change e-mail"
          chevron
          onPress={() => router.navigate('/change-email')}
        />
        <Row
          divided
          icon="key-outline"
          title="Change password"
          chevron
          onPress={() => router.navigate('/change-password')}
        />
        <Row divided icon="log-out-outline" title="Sign out" detail={email} onPress={signOut} />
        <Row
          divided
          icon="trash-outline"
          iconTone="error"
          titleTone="error"
          title="Delete account"
          chevron
          onPress={() => router.navigate('/delete-account')}
        />
      </Card>
      <Txt variant="caption" centered style={styles.version}>
        {`${manifest.expo.name} ${manifest.expo.version}`}
      </Txt>
    </>
  );
}

function DriverCards(): ReactNode {
  const { nightShiftAsOneDay } = useProfile();
  const change = useSettingChange();
  return (
    <>
      <Card flush eyebrow="Diary">
        <Row
          icon="person-outline"
          title="Profile"
          detail="Body data, activity level and daily target"
          chevron
          onPress={() => router.navigate('/my-profile')}
        />
        <ToggleRow
          divided
          icon="moon-outline"
          title="Keep a night shift on one day"
          detail="Food and activity after midnight count to the day your shift began."
          value={nightShiftAsOneDay}
          onChange={(on) => change({ nightShiftAsOneDay: on })}
        />
        <Row
          divided
          icon="help-circle-outline"
          title="Units help"
          chevron
          onPress={() => router.navigate('/units')}
        />
        <ExportRow />
      </Card>
      <Card flush eyebrow="Notifications">
        <NotificationRows />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ version: { paddingTop: SPACE.md } });
