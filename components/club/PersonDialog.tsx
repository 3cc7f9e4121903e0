import { useState } from 'react';
import type { Member } from '@/core/contracts/club';
import { useClubActions } from '@/lib/hooks/useClub';
import { Button } from '../ui/button';
import { Segmented } from '../ui/choices';
import { ConfirmDialog } from '../ui/dialog';
import { Field } from '../ui/field';
import { ModalHost } from '../ui/modal-frame';
import { ROLE_NAMES } from './words';

export function PersonDialog({ member, onClose }: { member: Member; onClose(): void }) {
  const { changeRole, remove } = useClubActions();
  const [role, setRole] = useState(member.role);
  const [isRemoving, setIsRemoving] = useState(false);
  return (
    <ModalHost label={member.name}>
      {isRemoving ? (
        <ConfirmDialog
          key="remove"
          title={`Remove ${member.name}?`}
          message="They keep their workouts, and cannot rejoin with the present code."
          action="Remove"
          isDestructive
          onConfirm={() => remove(member.id)}
          onClose={onClose}
        />
      ) : (
        <ConfirmDialog
          key="role"
          title={member.name}
          action="Save role"
          onConfirm={() => changeRole(member.id, role)}
          onClose={onClose}
        >
          <Field
            label="Role"
            hint="Trainers see every member's workouts and run sessions. Admins also manage the club."
          >
            <Segmented label="Role" options={ROLE_NAMES} value={role} onChange={setRole} />
          </Field>
          <Button variant="warning" label="Remove from the club" onPress={() => setIsRemoving(true)} />
        </ConfirmDialog>
      )}
    </ModalHost>
  );
}
