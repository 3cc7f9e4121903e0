import { createContext, use, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { Modal } from 'react-native';

type CloseHandler = (() => void) | undefined;

const CloseHandlerContext = createContext<RefObject<CloseHandler> | null>(null);

/**
 * Keeps one native modal mounted while `children` switches between dialogs. On iOS, unmounting nested modals
 * together leaves the outer one blocking all touches, and replacing one modal with another can fail.
 */
export function ModalHost({ label, children }: { label: string; children: ReactNode }) {
  const closeHandlerRef = useRef<CloseHandler>(undefined);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => closeHandlerRef.current?.()}
    >
      <CloseHandlerContext value={closeHandlerRef}>{children}</CloseHandlerContext>
    </Modal>
  );
}

interface ModalFrameProps {
  label: string;
  /** Called for the Escape key and Android's back button. */
  onClose: CloseHandler;
  children: ReactNode;
}

function ModalContent({ onClose, children }: Omit<ModalFrameProps, 'label'>) {
  const closeHandlerRef = use(CloseHandlerContext);
  useEffect(() => {
    if (closeHandlerRef) closeHandlerRef.current = onClose;
  }, [closeHandlerRef, onClose]);
  return children;
}

/** Shows `children` in the enclosing `ModalHost`, or in a new one if there is none. */
export function ModalFrame({ label, onClose, children }: ModalFrameProps) {
  const hasHost = use(CloseHandlerContext) !== null;
  const content = <ModalContent onClose={onClose}>{children}</ModalContent>;
  return hasHost ? content : <ModalHost label={label}>{content}</ModalHost>;
}
