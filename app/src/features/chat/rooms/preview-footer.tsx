import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/controls/button';
import { Notice } from '../../../ui/layout/notice';
import { ChatFooter } from '../timeline/chat-footer';
import { useWheelActions } from '../../../state/wheel/use-wheel-actions';

/** Takes the composer's place while the book is only on the member's pile. */
export function PreviewFooter({ entryId }: { entryId: string }): ReactNode {
  const { startReading } = useWheelActions();
  const [refusal, setRefusal] = useState<string | null>(null);
  return (
    <ChatFooter>
      <Notice message="This book is on your pile, so this is a read-only preview. Start the book to join in." />
      {refusal && <Notice tone="error" message={refusal} />}
      <Button
        label="Start reading"
        icon={BookOpen}
        onPress={() => void startReading(entryId).then(setRefusal)}
      />
    </ChatFooter>
  );
}
