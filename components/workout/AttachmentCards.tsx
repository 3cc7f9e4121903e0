import { View } from 'react-native';
import { commentInputSchema, type Comment } from '@/core/contracts/comment';
import { LIMITS } from '@/core/limits';
import { useAttachments } from '@/lib/hooks/useAttachments';
import { useCheckedForm } from '@/lib/hooks/useCheckedForm';
import type { Whose } from '@/lib/hooks/useJournal';
import { useMomentFormat } from '@/lib/hooks/useServices';
import { ClipRow } from '../clips/ClipRow';
import { LeaveGuard } from '../shell/LeaveGuard';
import { Avatar } from '../ui/avatar';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { FormInput } from '../ui/field';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';

function CommentRow({ comment }: { comment: Comment }) {
  return (
    <View className="flex-row gap-3">
      <Avatar fallback={comment.author_name} size={36} />
      <View className="flex-1">
        <Text variant="label">{comment.author_name}</Text>
        <Text variant="caption" tone="subtle">
          {useMomentFormat()(comment.created_at)}
        </Text>
        <Text selectable className="mt-1">
          {comment.body}
        </Text>
      </View>
    </View>
  );
}

function CommentForm({ onSend }: { onSend(body: { body: string }): Promise<unknown> }) {
  const { control, submit, isBusy, isDirty, failure } = useCheckedForm(
    commentInputSchema,
    { body: '' },
    async (body, resetForm) => {
      await onSend(body);
      resetForm();
    },
  );
  return (
    <>
      <FormInput
        control={control}
        name="body"
        label="Your comment"
        hint={`Up to ${LIMITS.commentChars} characters`}
        multiline
      />
      <Notice isFault message={failure} />
      <Button label="Send comment" isBusy={isBusy} onPress={submit} />
      <LeaveGuard isOn={isDirty} />
    </>
  );
}

export function AttachmentCards({ workoutId, memberId }: Whose & { workoutId: string }) {
  const { clips, comments, addComment } = useAttachments(workoutId, memberId);
  return (
    <>
      {clips.length > 0 && (
        <Card title="Clips" className="gap-1">
          {clips.map((clip) => (
            <ClipRow key={clip.id} clip={clip} workoutId={workoutId} memberId={memberId} />
          ))}
        </Card>
      )}
      {(comments.length > 0 || memberId !== undefined) && (
        <Card title="Trainer comments">
          {comments.map((comment) => (
            <CommentRow key={comment.id} comment={comment} />
          ))}
          {memberId !== undefined && <CommentForm onSend={addComment} />}
        </Card>
      )}
    </>
  );
}
