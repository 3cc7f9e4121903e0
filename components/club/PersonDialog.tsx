import { useState } from 'react';
import type { Member } from '@/core/contracts/club';
import { useClubActions } from '@/lib/hooks/useClub';
import { Segmented } from '../ui/choices';
import { ConfirmButton } from '../ui/confirm-button';
import { ConfirmDialog } from '../ui/dialog';
import { Field } from '../ui/field';
import { ROLE_NAMES } from './words';

export function PersonDialog({ member, onClose }: { member: Member; onClose(): void }) {
  const { changeRole, remove } = useClubActions();
  const [role, setRole] = useState(member.role);
  return (
    <ConfirmDialog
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
      <ConfirmButton
        variant="warning"
        label="Remove from the club"
        title={`Remove ${member.name}?`}
        message="They keep their workouts, and cannot rejoin with the present code."
        action="Remove"
        isDestructive
        onConfirm={() => remove(member.id).then(onClose)}
      />
    </ConfirmDialog>
  );
}
