import { useState } from 'react';
import * as z from 'zod/mini';

import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { useSubmitForm } from '@/hooks/useSubmitForm';
import { displayNameField } from '@/lib/account/accountFields';

import { DISPLAY_NAME_PROPS } from '../auth/fieldProps';
import { FormField } from '../common/FormField';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';

const schema = z.object({ displayName: displayNameField });

export function ProfileNameRow() {
  const { settings } = useServices();
  const displayName = useAppSelector((state) => state.services.settings.displayName);
  const [isEditing, setIsEditing] = useState(false);
  // The form outlives the sheet, so closing it keeps what was typed.
  const form = useSubmitForm(schema, { displayName }, async (values) => {
    await settings.update(values);
    setIsEditing(false);
  });

  const startEditing = () => {
    // The name can also change on another phone.
    if (!form.isDirty) form.reset({ displayName });
    setIsEditing(true);
  };

  return (
    <>
      <ListRow
        title="Profile name"
        icon="person-outline"
        value={displayName}
        onPress={startEditing}
      />
      <Sheet isVisible={isEditing} title="Profile name" onClose={() => setIsEditing(false)}>
        <FormField
          control={form.control}
          name="displayName"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
          {...DISPLAY_NAME_PROPS}
        />
        <SubmitButton label="Save" form={form} />
      </Sheet>
    </>
  );
}
