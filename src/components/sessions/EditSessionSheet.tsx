import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod/mini';

import { spacing, touchTargets } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { useStoredChange } from '@/hooks/useStoredChange';
import type { LocalSession } from '@/lib/sessions/localSession';
import { MAX_TITLE_LENGTH, sessionTitleSchema } from '@/lib/sessions/sessionTitle';

import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { Sheet } from '../common/Sheet';
import { SportGrid } from '../common/SportGrid';

const formSchema = z.object({ title: sessionTitleSchema });

export function EditSessionSheet({ session, onClose }: { session: LocalSession; onClose(): void }) {
  const { sessionLibrary } = useServices();
  const { runChange, isPending, failureMessage } = useStoredChange();
  const [sport, setSport] = useState(session.sport);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: { title: session.title },
  });

  const hasChanges = formState.isDirty || sport !== session.sport;
  const saveChanges = handleSubmit(({ title }) =>
    runChange(sessionLibrary.editSession(session.id, { title, sport }), onClose),
  );

  if (isConfirmingDiscard) {
    const keepEditing = () => setIsConfirmingDiscard(false);
    return (
      <Sheet isVisible title="Discard your changes?" onClose={keepEditing}>
        <Button label="Keep editing" onPress={keepEditing} />
        <Button label="Discard changes" variant="danger" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isVisible
      title="Edit session"
      accessory={
        <Button
          label="Save"
          isLoading={isPending}
          onPress={saveChanges}
          style={styles.saveButton}
        />
      }
      onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {failureMessage && <Banner tone="danger" message={failureMessage} />}
      <FormField
        control={control}
        name="title"
        label="Title"
        hint={`Up to ${MAX_TITLE_LENGTH} characters`}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      <AppText variant="caption" color="secondaryText">
        {sport === session.sport ? 'Sport' : 'Sport · the statistics will be calculated again'}
      </AppText>
      <SportGrid selectedSport={sport} onSelect={setSport} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  saveButton: { minHeight: touchTargets.regular, paddingHorizontal: spacing.xxl },
});
