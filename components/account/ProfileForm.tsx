import Globe from 'lucide-react-native/icons/globe';
import User from 'lucide-react-native/icons/user';
import { useEffect, useEffectEvent, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import {
  AGE_FAULT,
  isOfAge,
  profileInputSchema,
  suggestedMaxHr,
  type Profile,
} from '@/core/contracts/profile';
import { ageOn } from '@/core/time';
import type { Picture } from '@/lib/devices/media';
import { useAccountActions } from '@/lib/hooks/useAccount';
import { useCheckedForm } from '@/lib/hooks/useCheckedForm';
import { useSignedIn, useToday } from '@/lib/hooks/useServices';
import { LeaveGuard } from '../shell/LeaveGuard';
import { Avatar } from '../ui/avatar';
import { Button } from '../ui/button';
import { Segmented } from '../ui/choices';
import { Field, FormInput } from '../ui/field';
import { Notice } from '../ui/notice';
import { BirthDateInput } from './BirthDateInput';
import { PictureChooser } from './PictureChooser';

const BLANK = { name: '', birth_date: '', height_cm: '', weight_kg: '', rest_hr: '', max_hr: '' };
const SEXES = { f: 'Female', m: 'Male', x: 'Other' };

export function ProfileForm({ onSaved }: { onSaved?(): void }) {
  const { profile, web_url } = useSignedIn().account;
  const { saveProfile } = useAccountActions();
  const today = useToday();
  const [photo, setPhoto] = useState<Picture | null>(null);
  const [typedMaxHr, setTypedMaxHr] = useState<string | null>(null);
  const hasStoredOwnMaxHr =
    profile !== null && profile.max_hr !== suggestedMaxHr(ageOn(profile.birth_date, today));
  const hasOwnMaxHr = typedMaxHr === null ? hasStoredOwnMaxHr : typedMaxHr.trim() !== '';

  const schema = profileInputSchema.safeExtend({
    birth_date: profileInputSchema.shape.birth_date.refine((date) => isOfAge(date, today), AGE_FAULT),
  });
  const { form, control, submit, isBusy, isDirty, isDone, failure, hasFieldErrors } = useCheckedForm(
    schema,
    profile ?? BLANK,
    (values) => saveProfile(values, photo),
  );
  const birthDate = useController({ control, name: 'birth_date' });
  const sex = useController({ control, name: 'sex' });
  useEffect(() => {
    if (isDone) onSaved?.();
  }, [isDone, onSaved]);

  const applyRefreshedProfile = useEffectEvent((refreshed: Profile) => {
    if (!isBusy && !isDone) form.reset(refreshed, { keepDirtyValues: true, keepErrors: true });
  });
  useEffect(() => {
    if (profile) applyRefreshedProfile(profile);
  }, [profile]);

  function revalidateMaxHr(): void {
    if (form.getFieldState('max_hr').invalid) void form.trigger('max_hr');
  }

  function setBirthDate(date: string): void {
    birthDate.field.onChange(date);
    if (!hasOwnMaxHr && isOfAge(date, today))
      form.setValue('max_hr', suggestedMaxHr(ageOn(date, today)), { shouldValidate: true });
  }

  return (
    <>
      <PictureChooser onChoose={setPhoto}>
        <Avatar picture={photo?.uri ?? profile?.photo_path} fallback={profile?.name ?? User} size={72} />
      </PictureChooser>
      <FormInput control={control} name="name" label="Name" autoComplete="name" autoCapitalize="words" />
      <Field label="Birth date" error={birthDate.fieldState.error?.message}>
        <BirthDateInput
          value={birthDate.field.value}
          isInvalid={birthDate.fieldState.invalid}
          onChange={setBirthDate}
        />
      </Field>
      <Field label="Sex" hint="Used only to work out calories" error={sex.fieldState.error?.message}>
        <Segmented label="Sex" options={SEXES} value={sex.field.value} onChange={sex.field.onChange} />
      </Field>
      <View className="flex-row gap-3">
        <FormInput
          control={control}
          name="height_cm"
          label="Height (cm)"
          inputMode="numeric"
          className="flex-1"
        />
        <FormInput
          control={control}
          name="weight_kg"
          label="Weight (kg)"
          inputMode="decimal"
          className="flex-1"
        />
      </View>
      <View className="flex-row gap-3">
        <FormInput
          control={control}
          name="rest_hr"
          label="Resting HR"
          hint="Your pulse on waking"
          onChangeText={revalidateMaxHr}
          inputMode="numeric"
          className="flex-1"
        />
        <FormInput
          control={control}
          name="max_hr"
          label="Max HR"
          hint="220 − age, or your own"
          inputMode="numeric"
          onChangeText={setTypedMaxHr}
          className="flex-1"
        />
      </View>
      <Notice isFault message={hasFieldErrors ? 'Check the fields marked above.' : failure} />
      <Button label="Save profile" isBusy={isBusy} onPress={submit} />
      <Notice icon={Globe} message={`You can also edit this profile on the web, at ${web_url}`} />
      <LeaveGuard isOn={profile !== null && (isDirty || photo !== null) && !isBusy && !isDone} />
    </>
  );
}
