import { requiredText } from '@staffetta/domain/fields';
import { LIMITS } from '@staffetta/domain/limits';
import { differencesToSettle, settlementOf } from '@staffetta/domain/reviews/settlement';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { schemaResolver } from '#src/forms/schema-resolver.js';
import { useWorkspace } from '#src/session/session-context.js';

const resolver = schemaResolver(z.object({ choices: z.array(z.string()), reason: requiredText(LIMITS.shortText) }));

/**
 * The form that settles one rival. It keeps the pair that it opened with, so that a pull never changes what a
 * coordinator is choosing between: `outdated` says when the record has moved on.
 */
export function useSettlement(latest, { initialReason, onSettled }) {
  const workspace = useWorkspace();
  const [pair] = useState(latest);
  const [failure, setFailure] = useState(null);
  const differences = useMemo(() => differencesToSettle(pair), [pair]);
  const form = useForm({
    resolver,
    defaultValues: { choices: differences.map(({ suggested }) => suggested), reason: initialReason },
  });

  function settle({ choices, reason }) {
    const byKey = Object.fromEntries(differences.map(({ key }, index) => [key, choices[index]]));

    try {
      workspace.submit('intervention', 'settle', settlementOf(pair, { choices: byKey, reason }));
    } catch (error) {
      return setFailure(error);
    }

    onSettled();
  }

  const outdated = ['current', 'rival'].some((side) => pair[side].revision !== latest[side].revision);

  return { pair, differences, form, failure, outdated, submit: form.handleSubmit(settle) };
}
