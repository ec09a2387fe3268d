import {
  EmailField,
  NameField,
  CurrentPasswordField,
  TaxIdField,
  useTaxIdName,
} from '@features/auth/AccountFields';
import { profileChanges, readableEmail } from '@pharmacy-club/shared/schemas/account';
import { api } from '@shared/api/client';
import {
  BirthDateField,
  Button,
  DiscardGuard,
  FormError,
  OfflineNotice,
  Screen,
} from '@shared/components';
import { useSubmitForm } from '@shared/hooks/useSubmitForm';
import { storeMember, useMember } from '@shared/session/member';
import { goBack } from '@shared/utils/navigation';
import { displayToast } from '@shared/utils/toast';
import { useState } from 'react';
import { z } from 'zod';

// Only what was edited is checked and sent, so a change made on another phone is not undone.
const editsTo = (opened) =>
  z.preprocess(
    (typed) =>
      Object.fromEntries(Object.entries(typed).filter(([name, value]) => value !== opened[name])),
    profileChanges(Date.now),
  );

export function PersonalDetailsScreen() {
  const { name, email, birthDate, taxId } = useMember();
  const taxIdName = useTaxIdName();
  // A member who was imported may have neither a birth date nor a tax ID.
  const [opened] = useState({
    name,
    email: readableEmail(email),
    birthDate: birthDate ?? '',
    taxId: taxId ?? '',
    password: '',
  });
  const form = useSubmitForm({
    schema: editsTo(opened),
    defaultValues: opened,
    async onSubmit(edits) {
      storeMember(await api.patch('/me', edits));
      displayToast('Your details are saved.');
    },
    onSuccess: () => goBack('/profile'),
  });
  const { dirtyFields, errors } = form.formState;
  return (
    <Screen title="Personal details" back="/profile">
      <OfflineNotice>Changing your details needs a connection.</OfflineNotice>
      <NameField form={form} />
      <BirthDateField form={form} name="birthDate" label="Date of birth" />
      <EmailField form={form} />
      <TaxIdField form={form} />
      {(dirtyFields.email || dirtyFields.taxId || errors.password) && (
        <CurrentPasswordField
          form={form}
          hint={`Needed to change your e-mail or ${taxIdName}.${dirtyFields.email ? ' A new e-mail signs out your other devices.' : ''}`}
          last
        />
      )}
      <FormError form={form} />
      <Button label="Save" loading={form.submitting} onPress={form.submit} />
      <DiscardGuard form={form} />
    </Screen>
  );
}
