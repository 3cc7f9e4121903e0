import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeFailure } from '@/lib/api/client';
import { Button } from './button';
import { ModalFrame } from './modal-frame';
import { Notice } from './notice';
import { Heading, Text } from './text';

interface Props {
  title: string;
  message?: string;
  /** For the Escape key and Android's back button. A tap beside the dialog does nothing. */
  onClose?(): void;
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, message, onClose, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ModalFrame label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/60">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow items-center justify-center p-4"
        >
          <View
            className="w-full max-w-md gap-3 rounded-lg border border-border bg-card p-5"
            style={{ marginTop: top, marginBottom: bottom }}
          >
            <Heading>{title}</Heading>
            {message !== undefined && <Text tone="subtle">{message}</Text>}
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </ModalFrame>
  );
}

interface ActionProps extends Props {
  action: string;
  isDestructive?: boolean;
  cancel?: string;
  onClose(): void;
}

/** A dialog that ends in one action, such as saving a form. */
export function ActionDialog({
  action,
  isDestructive,
  cancel = 'Cancel',
  submit,
  isBusy,
  failure,
  children,
  ...dialog
}: ActionProps & { submit(): void; isBusy: boolean; failure?: string }) {
  return (
    <Dialog {...dialog}>
      {children}
      <Notice isFault message={failure} />
      <View className="mt-1 flex-row flex-wrap gap-3">
        <Button variant="outline" label={cancel} onPress={dialog.onClose} className="grow" />
        <Button
          variant={isDestructive ? 'destructive' : 'filled'}
          label={action}
          isBusy={isBusy}
          onPress={submit}
          className="grow"
        />
      </View>
    </Dialog>
  );
}

/** Closes once the action has worked, and stays with the reason when it has not. */
export function ConfirmDialog({ onConfirm, ...dialog }: ActionProps & { onConfirm(): unknown }) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => dialog.onClose(),
  });
  return (
    <ActionDialog
      {...dialog}
      submit={mutate}
      isBusy={isPending}
      failure={error ? describeFailure(error) : undefined}
    />
  );
}
