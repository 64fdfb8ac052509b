import { toLocalDate } from '@book-lovers/core/dates/calendar-date';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LONG_RUNNING_CALL } from '../../../data/api/api-client';
import { getErrorMessage } from '../../../data/api/api-error';
import { useDevices } from '../../../devices/devices-context';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { Screen } from '../../../ui/layout/screen';
import { Text } from '../../../ui/controls/text';
import { createStylesHook, SPACING } from '../../../ui/theme';
import { OfflineNotice } from '../../../components/offline-notice';
import { useTRPCClient } from '../../../state/connection/trpc';
import { useWheelActions } from '../../../state/wheel/use-wheel-actions';

const MIME_TYPES = { csv: 'text/csv', json: 'application/json' };

const useStyles = createStylesHook((colors) => ({
  option: {
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
}));

interface ExportOptionProps {
  title: string;
  description: string;
  extension: keyof typeof MIME_TYPES;
  variant: 'primary' | 'secondary';
  fetchContent: () => Promise<string>;
}

function ExportOption({
  title,
  description,
  extension,
  variant,
  fetchContent,
}: ExportOptionProps): ReactNode {
  const styles = useStyles();
  const { sharing } = useDevices();
  const { syncNow } = useWheelActions();
  const {
    mutate: exportFile,
    isPending,
    error,
  } = useMutation({
    async mutationFn() {
      // Sends the queued changes first, so that the file includes them.
      await syncNow();
      await sharing.shareFile({
        name: `book-lovers-${toLocalDate(new Date())}.${extension}`,
        mimeType: MIME_TYPES[extension],
        content: await fetchContent(),
      });
    },
  });
  return (
    <View style={styles.option}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textMuted">{description}</Text>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        label={`Export as ${extension.toUpperCase()}`}
        icon={Download}
        variant={variant}
        isBusy={isPending}
        onPress={exportFile}
      />
    </View>
  );
}

export function ExportScreen(): ReactNode {
  const api = useTRPCClient();

  return (
    <Screen title="Export" isScrollable>
      <OfflineNotice detail="Exports need a connection." />
      <ExportOption
        title="Your books"
        description="Your pile, shelf and current reads, with their dates and notes. The file opens in a spreadsheet, has Goodreads' column names, and can be imported here again."
        extension="csv"
        variant="primary"
        fetchContent={() =>
          api.exports.exportBooks.query(undefined, LONG_RUNNING_CALL)
        }
      />
      <ExportOption
        title="All your data"
        description="Your profile, settings and books, with your conversations, room messages, feedback and reports."
        extension="json"
        variant="secondary"
        fetchContent={() =>
          api.exports.exportMemberData.query(undefined, LONG_RUNNING_CALL)
        }
      />
      <Text variant="caption" color="textMuted">
        Both files include your private books and notes, so take care where you
        send them.
      </Text>
    </Screen>
  );
}
