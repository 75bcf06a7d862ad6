import { recordSchema } from '@staffetta/domain/records/record-schema';
import { missingToClose } from '@staffetta/domain/records/tiers';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { toFormErrors } from '#src/forms/form-errors.js';
import { openRecord } from '#src/records/open-record.js';
import { useWorkspace } from '#src/session/session-context.js';

import { createEditor } from './create-editor.js';
import { listedPatient } from './patient/patient-fields.js';

// The form is submitted only to close or amend: a draft may lack anything.
function closingResolver(values, { mode }) {
  const needsReason = mode === 'amend' && !values.reason?.trim();
  const missing = [...missingToClose(values), ...(needsReason ? ['reason'] : [])];

  return { errors: toFormErrors(missing.map((path) => ({ code: 'required', path }))), values };
}

const startingValues = ({ content, typing }) => ({
  ...content,
  reason: typing?.reason,
  // Someone else may have closed the record at Tier 1 while a reading was being typed here.
  tier: Math.max(content.tier, typing?.reading ? 2 : 1),
});

/** A new record starts with `participant` as its patient, when one is given. */
export function useOpenEditor(recordId, participant) {
  const workspace = useWorkspace();
  const [record] = useState(() => openRecord(workspace, recordId));
  const form = useForm({
    context: record,
    defaultValues: { ...startingValues(record), ...(participant && listedPatient(participant)) },
    resolver: closingResolver,
    shouldFocusError: false,
  });
  const [editor] = useState(() => createEditor(record, form));

  useEffect(() => editor.keepAsTyped(), [editor]);
  // zod readies a schema on its first use, which would otherwise fall on the bib's first digit.
  useEffect(() => workspace.services.clock.after(0, () => recordSchema.safeParse(record.content)), [record, workspace]);

  return editor;
}
