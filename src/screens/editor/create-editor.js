import { visitOf } from '@staffetta/domain/participants/earlier-care';
import { partsAbove, TIERS } from '@staffetta/domain/records/tiers';
import { writtenFields } from '@staffetta/domain/records/typed-entry';
import { Keyboard } from 'react-native';

import { createSharedState } from '#src/hooks/shared-state.js';
import { isSameContent } from '#src/records/content.js';
import { dismissToast } from '#src/toast/toast.js';

/**
 * Joins the record's form to the open record. The form holds only valid fields and finished entries. What is still
 * being typed is kept beside it: the new `reading`, and the `entry` that has the screen, as `{ list, values, touched }`.
 */
export function createEditor(record, form) {
  const typing = { reading: record.typing?.reading, entry: record.typing?.entry };
  const failure = createSharedState(null);
  const openEntry = createSharedState(typing.entry ?? null);
  const openSheet = createSharedState(null);
  const dosesListed = visitOf(record.content).medications;
  let changing = false;

  function content() {
    const { reason, ...fields } = form.getValues();

    return writtenFields(fields);
  }

  /** Runs a write and gives whether it worked. A failure stays on show until a later write succeeds. */
  function attempt(write) {
    try {
      write();
      failure.set(null);
    } catch (error) {
      failure.set(error);
    }

    return !failure.get();
  }

  function keep() {
    const entry = typing.entry?.touched && typing.entry;
    const unfinished = writtenFields({ entry, reading: typing.reading, reason: form.getValues('reason') });

    return attempt(() => record.keep(content(), Object.keys(unfinished).length > 0 ? unfinished : null));
  }

  /** One write for all of `fields`, so that a kill never parts a bib from its participant. */
  function change(fields) {
    changing = true;
    for (const [name, value] of Object.entries(fields)) form.setValue(name, value);
    form.clearErrors(Object.keys(fields));
    changing = false;
    keep();
  }

  function showEntry(entry) {
    Keyboard.dismiss();
    typing.entry = entry;
    openEntry.set(entry);
  }

  function putEntry(list, entry, position = Infinity) {
    const entries = form.getValues(list);
    const index = entries.findIndex(({ id }) => id === entry.id);
    const next = { [list]: index < 0 ? entries.toSpliced(position, 0, entry) : entries.with(index, entry) };
    // An undo can bring an entry back after the tier was lowered.
    const tier = TIERS.find((each) => each >= form.getValues('tier') && partsAbove(next, each).length === 0);

    dosesListed.push(...visitOf({ [list]: [entry] }).medications);
    change({ ...next, tier });
  }

  return {
    record,
    form,
    failure,
    openEntry,
    openSheet,
    attempt,
    change,
    content,
    keep,
    putEntry,

    /** Every dose that this editor has shown, those since corrected or removed included. */
    dosesListed,

    keepAsTyped: () => form.subscribe({ formState: { values: true }, callback: () => changing || keep() }),

    showSheet(name) {
      Keyboard.dismiss();
      openSheet.set(name);
    },

    /** What stops the record from going down to `tier`, a reading still being typed included. */
    partsAbove: (tier) => partsAbove({ ...content(), ...(typing.reading && { vitals: [typing.reading] }) }, tier),

    /** The time that a new entry starts with. A draft that has an end time is being copied, and nothing in it is new. */
    entryTime: (closedAt = form.getValues('closedAt')) => (record.mode !== 'amend' && closedAt) || record.now(),

    typedReading: () => typing.reading,

    typeReading(values) {
      // An undo ends when the next entry starts, or together they could take a list past its limit.
      if (values) dismissToast();
      typing.reading = values;
      keep();
    },

    finishReading(reading) {
      typing.reading = null;
      putEntry('vitals', reading);
    },

    /** Gives the screen to an entry. `touched` says that it already holds something worth keeping. */
    startEntry(list, values, touched = false) {
      dismissToast();
      showEntry({ list, values, touched });
      keep();
    },

    typeEntry(values) {
      if (!typing.entry) return;

      const opened = openEntry.get();

      typing.entry = { ...opened, values, touched: opened.touched || !isSameContent(values, opened.values) };
      keep();
    },

    isEntryTouched: () => Boolean(typing.entry?.touched),

    finishEntry(list, entry) {
      showEntry(null);
      putEntry(list, entry);
    },

    cancelEntry() {
      showEntry(null);
      keep();
    },

    /** Gives the function that puts the entry back. */
    removeEntry(list, id) {
      const entries = form.getValues(list);
      const index = entries.findIndex((entry) => entry.id === id);

      change({ [list]: entries.filter((entry) => entry.id !== id) });

      return () => putEntry(list, entries[index], index);
    },
  };
}
