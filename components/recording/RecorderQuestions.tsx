import { useState } from 'react';
import { z } from 'zod';
import { formatMoment } from '@/core/calendar';
import { typedNumber } from '@/core/contracts/common';
import { formatClock, formatSpan } from '@/core/format';
import { LIMITS } from '@/core/limits';
import { MINUTE_MS, SECOND_MS, toInstant } from '@/core/time';
import { useCheckedForm } from '@/lib/hooks/useCheckedForm';
import { useRecorder, useServices, useToday } from '@/lib/hooks/useServices';
import type { RecordingHead } from '@/lib/recording/log';
import type { RecorderQuestion } from '@/stores/recorderStore';
import { Button } from '../ui/button';
import { ConfirmDialog, Dialog } from '../ui/dialog';
import { FormInput } from '../ui/field';
import { ModalHost } from '../ui/modal-frame';

interface EndQuestionProps {
  latestMs: number;
  startedAt: string;
  onDiscard(): void;
}

function EndQuestion({ latestMs, startedAt, onDiscard }: EndQuestionProps) {
  const { recorder } = useServices();
  const isOver = latestMs >= LIMITS.workoutMs;
  const max = Math.ceil(latestMs / MINUTE_MS);
  const schema = z.object({
    minutes: typedNumber({ label: 'The length', min: 1, max, unit: 'minutes', decimals: true }),
  });
  const { control, submit } = useCheckedForm(schema, { minutes: isOver ? '' : max }, ({ minutes }) =>
    recorder.finish(Math.min(latestMs, Math.round(minutes * MINUTE_MS))),
  );
  return (
    <Dialog
      title="When did it end?"
      message={`There is no heart rate or route to tell from. Started: ${startedAt}.`}
      onClose={recorder.keepGoing}
    >
      <FormInput
        control={control}
        name="minutes"
        label="Minutes after the start"
        inputMode="numeric"
        onSubmitEditing={submit}
      />
      <Button label="Save workout" onPress={submit} />
      {isOver ? (
        <Button variant="warning" label="Discard" onPress={onDiscard} />
      ) : (
        <Button variant="plain" label="Keep going" onPress={recorder.keepGoing} />
      )}
    </Dialog>
  );
}

interface QuestionDialogProps {
  workout: RecordingHead;
  question: RecorderQuestion;
  onDiscard(): void;
}

function QuestionDialog({ workout, question, onDiscard }: QuestionDialogProps) {
  const { recorder } = useServices();
  const durationS = useRecorder(({ totals }) => totals?.duration_s ?? 0);
  const today = useToday();
  const momentAt = (t_ms: number) =>
    formatMoment(toInstant(Date.parse(workout.started_at) + t_ms), workout.utc_offset_min, today);

  switch (question.topic) {
    case 'endUnknown':
      return <EndQuestion latestMs={question.latestMs} startedAt={momentAt(0)} onDiscard={onDiscard} />;
    case 'tooShort':
      return (
        <Dialog
          title="Discard?"
          message="This workout is shorter than a minute."
          onClose={recorder.keepGoing}
        >
          <Button label="Keep going" onPress={recorder.keepGoing} />
          <Button variant="outline" label="Save anyway" onPress={recorder.finish} />
          <Button variant="warning" label="Discard" onPress={recorder.discard} />
        </Dialog>
      );
    case 'forgotten':
      return (
        <Dialog
          title="Did you finish earlier?"
          message={`Your last heart rate or movement: ${momentAt(question.lastSignalMs)}.`}
          onClose={recorder.keepGoing}
        >
          <Button label="End it there" onPress={recorder.finishWithoutIdleTime} />
          <Button variant="outline" label="End it now" onPress={recorder.finish} />
          <Button variant="plain" label="Keep going" onPress={recorder.keepGoing} />
        </Dialog>
      );
    case 'idleGap':
      return (
        <Dialog
          title="Did you take a break?"
          message={`There was no heart rate or movement for ${formatSpan(question.idleMs / SECOND_MS)}.`}
          onClose={recorder.keepGoing}
        >
          <Button label="Count it as a pause" onPress={recorder.finishWithoutIdleTime} />
          <Button variant="outline" label="Count it as training" onPress={recorder.finish} />
          <Button variant="plain" label="Keep going" onPress={recorder.keepGoing} />
        </Dialog>
      );
    case 'interrupted':
      return (
        <Dialog
          title="Your workout was interrupted"
          message={`Last saved: ${momentAt(question.savedMs)}. Finish ends it there, at ${formatClock(durationS)}.${question.canResume ? ' Resume makes the time away a pause.' : ''}`}
        >
          {question.canResume && <Button label="Resume" onPress={recorder.resume} />}
          <Button
            variant={question.canResume ? 'outline' : 'filled'}
            label="Finish"
            onPress={recorder.finish}
          />
          {question.canCountAway && (
            <Button variant="outline" label="Count the time away" onPress={recorder.countTimeAway} />
          )}
          <Button variant="warning" label="Discard" onPress={onDiscard} />
        </Dialog>
      );
  }
}

function QuestionFlow(props: Omit<QuestionDialogProps, 'onDiscard'>) {
  const { recorder } = useServices();
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <ModalHost label="Finish the workout">
      {isDiscarding ? (
        <ConfirmDialog
          title="Discard this workout?"
          message="All that it recorded will be lost."
          action="Discard it"
          isDestructive
          onConfirm={recorder.discard}
          onClose={() => setIsDiscarding(false)}
        />
      ) : (
        <QuestionDialog {...props} onDiscard={() => setIsDiscarding(true)} />
      )}
    </ModalHost>
  );
}

export function RecorderQuestions({ workout }: { workout: RecordingHead }) {
  const question = useRecorder((state) => state.question);
  return question && <QuestionFlow workout={workout} question={question} />;
}
