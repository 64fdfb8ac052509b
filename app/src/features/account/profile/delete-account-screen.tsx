import { FORMER_MEMBER_NAME } from '@book-lovers/core/members/display-name';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../../shell/routes';
import { Button } from '../../../ui/controls/button';
import { CheckMark } from '../../../ui/controls/check-mark';
import { ListRow, MenuRow } from '../../../ui/controls/list-row';
import { Screen } from '../../../ui/layout/screen';
import { Text } from '../../../ui/controls/text';
import { OfflineNotice } from '../../../components/offline-notice';
import { DeleteAccountSheet } from './delete-account-sheet';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactNode {
  const [shouldEraseRoomMessages, setShouldEraseRoomMessages] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen
      title="Delete account"
      isScrollable
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <OfflineNotice />
      <Text variant="prose">
        This removes your name and e-mail address, your wheel with its notes,
        ratings and reviews, your five, and your conversations, for both sides.
      </Text>
      <Text color="textMuted">
        What you wrote in rooms and groups stays, shown as “{FORMER_MEMBER_NAME}
        ”, unless you erase it too.
      </Text>
      <View>
        <ListRow
          role="checkbox"
          aria-checked={shouldEraseRoomMessages}
          leading={<CheckMark isChecked={shouldEraseRoomMessages} />}
          onPress={() => setShouldEraseRoomMessages(!shouldEraseRoomMessages)}
        >
          <Text>Also erase my room messages</Text>
        </ListRow>
        <MenuRow
          icon={Download}
          label="Export my books first"
          onPress={() => navigation.navigate('Export')}
        />
      </View>
      {isSheetOpen && (
        <DeleteAccountSheet
          shouldEraseRoomMessages={shouldEraseRoomMessages}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
