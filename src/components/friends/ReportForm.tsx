import { useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { OptionList } from '@/components/common/OptionList';
import { TextField } from '@/components/common/TextField';
import { useCreateReportMutation } from '@/store/ridersApi';

import { RequestButtons } from './RequestButtons';

const RIDER_REASONS = ['Offensive name', 'Harassment or stalking', 'Pretending to be someone else'];
const SCORE_REASONS = ['Wrong sport or a vehicle', 'GPS error', 'Faked track'];
// With the reason in front, this stays within the server's 500 characters.
const MAX_DETAILS_LENGTH = 400;

interface ReportFormProps {
  userId: string;
  /** The session of a reported high score. */
  sessionId?: string;
  onClose(): void;
}

export function ReportForm({ userId, sessionId, onClose }: ReportFormProps) {
  const [createReport] = useCreateReportMutation();
  const [category, setCategory] = useState<string | null>(null);
  const [details, setDetails] = useState('');
  const categories = [...(sessionId ? SCORE_REASONS : RIDER_REASONS), 'Something else'];
  const reason = [category, details.trim()].filter(Boolean).join(': ');

  return (
    <>
      <AppText color="secondaryText">What’s wrong? The rider isn’t told who reported them.</AppText>
      <OptionList
        options={categories.map((label) => ({ value: label, label }))}
        selectedValue={category}
        onSelect={setCategory}
      />
      <TextField
        label="Details (optional)"
        value={details}
        onChangeText={setDetails}
        maxLength={MAX_DETAILS_LENGTH}
      />
      <RequestButtons
        label="Send report"
        isDisabled={category === null}
        successMessage="Report sent. Thank you."
        sendRequest={() => createReport({ createReportRequest: { userId, sessionId, reason } })}
        onDone={onClose}
        onCancel={onClose}
      />
    </>
  );
}
