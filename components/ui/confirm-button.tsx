import { useState, type ComponentProps } from 'react';
import { Button } from './button';
import { ConfirmDialog } from './dialog';

type Props = Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'icon'> &
  Omit<ComponentProps<typeof ConfirmDialog>, 'onClose'>;

/** A button that opens a confirmation. Inside a dialog, switch dialogs within a `ModalHost` instead. */
export function ConfirmButton({ label, variant = 'outline', icon, ...dialog }: Props) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button label={label} variant={variant} icon={icon} onPress={() => setIsAsking(true)} />
      {isAsking && <ConfirmDialog {...dialog} onClose={() => setIsAsking(false)} />}
    </>
  );
}
