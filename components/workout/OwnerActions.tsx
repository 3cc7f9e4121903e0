import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { workoutEditSchema, type Workout, type WorkoutEdit } from '@/core/contracts/workout';
import { useCheckedForm } from '@/lib/hooks/useCheckedForm';
import { useSignedIn } from '@/lib/hooks/useServices';
import { Button, IconButton } from '../ui/button';
import { ActionDialog, ConfirmDialog, Dialog } from '../ui/dialog';
import { FormInput } from '../ui/field';
import { ModalHost } from '../ui/modal-frame';

const formSchema = workoutEditSchema
  .required()
  .refine(({ title }) => title !== '', { path: ['title'], error: 'Give the workout a title' });

function EditDialog({ workout, onClose }: { workout: Workout; onClose(): void }) {
  const { journal } = useSignedIn().data;
  const [opened] = useState({ title: workout.title, notes: workout.notes });
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const { control, submit, isBusy, isDirty, failure } = useCheckedForm(
    formSchema,
    opened,
    async ({ title, notes }) => {
      // Only what was changed here is sent, so that an edit of the other field elsewhere stands.
      const edit: WorkoutEdit = {
        ...(title !== opened.title && { title }),
        ...(notes !== opened.notes && { notes }),
      };
      if (Object.keys(edit).length > 0) await journal.edit(workout.id, edit);
      onClose();
    },
  );

  if (isConfirmingClose) {
    const resumeEditing = () => setIsConfirmingClose(false);
    return (
      <Dialog title="Discard your changes?" onClose={resumeEditing}>
        <Button label="Keep editing" onPress={resumeEditing} />
        <Button variant="warning" label="Discard changes" onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <ActionDialog
      title="Edit workout"
      action="Save"
      submit={submit}
      isBusy={isBusy}
      failure={failure}
      onClose={isDirty ? () => setIsConfirmingClose(true) : onClose}
    >
      <FormInput control={control} name="title" label="Title" />
      <FormInput control={control} name="notes" label="Notes" multiline placeholder="How did it feel?" />
    </ActionDialog>
  );
}

export function OwnerActions({ workout, onDelete }: { workout: Workout; onDelete(): Promise<void> }) {
  const [open, setOpen] = useState<'menu' | 'edit' | 'delete' | null>(null);
  const close = () => setOpen(null);
  return (
    <>
      <IconButton icon={Ellipsis} label="Edit or delete" onPress={() => setOpen('menu')} />
      {open && (
        <ModalHost label="Edit or delete">
          {open === 'menu' && (
            <Dialog title={workout.title} onClose={close}>
              <Button
                variant="outline"
                icon={Pencil}
                label="Edit title and notes"
                onPress={() => setOpen('edit')}
              />
              <Button
                variant="outline"
                icon={Trash}
                label="Delete workout"
                onPress={() => setOpen('delete')}
              />
              <Button variant="plain" label="Cancel" onPress={close} />
            </Dialog>
          )}
          {open === 'edit' && <EditDialog workout={workout} onClose={close} />}
          {open === 'delete' && (
            <ConfirmDialog
              title="Delete this workout?"
              message="It goes from your journal and reports on every device, with its clips and comments. This cannot be undone."
              action="Delete"
              isDestructive
              onConfirm={onDelete}
              onClose={close}
            />
          )}
        </ModalHost>
      )}
    </>
  );
}
