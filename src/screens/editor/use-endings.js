import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';

import { confirm, confirmDiscard } from '#src/confirm/confirm.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { isBlank, isSameContent } from '#src/records/content.js';
import { dismissToast, toast } from '#src/toast/toast.js';

const SCREEN_ORDER = ['reason', 'vitals', 'complaint', 'schwellnus', 'outcome'];

/** The ways out of the editor, going back included. `readingRef` is the new reading's form. */
export function useEndings(editor, readingRef) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { form, record } = editor;
  const ended = useRef(false);

  const isDraft = record.mode === 'draft';
  const isUnchanged = () => isSameContent(editor.content(), record.original);
  const holdsWork = () => Boolean(editor.typedReading()) || !(isDraft ? isBlank(editor.content()) : isUnchanged());
  const takeReading = async () => !editor.typedReading() || readingRef.current.take();

  const ask = (question) =>
    confirm({
      cancelLabel: t('common.discard.keep'),
      confirmLabel: t(`editor.${question}.confirm`),
      danger: true,
      message: t(`editor.${question}.message`),
      title: t(`editor.${question}.title`),
    });

  function end(write, message) {
    if (ended.current || !editor.attempt(write)) return;

    ended.current = true;
    navigation.goBack();
    if (message) toast(message);
    else dismissToast();
  }

  const leave = useEffectEvent(async (event) => {
    // An open entry answers the back button itself.
    if (ended.current || editor.openEntry.get()) return;

    // A runner that the editor opened with is nobody's work, and is not kept until something is added.
    const isUntouched = !editor.failure.get() && record.isNew && !record.isSaved();

    if ((isUntouched || editor.keep()) && editor.attempt(record.leave)) {
      ended.current = true;
      if (isUntouched || !holdsWork()) dismissToast();
      else if (isDraft) toast(t('editor.done.saved'));
      else toast(t(`editor.unfinished.${record.mode}`), { tone: 'warning' });
    } else {
      event.preventDefault();
      if (await ask('leaveUnsaved')) navigation.dispatch(event.data.action);
    }
  });

  useEffect(() => navigation.addListener('beforeRemove', (event) => leave(event)), [navigation]);

  function finish({ reason }) {
    const message = t(record.mode === 'amend' ? 'editor.done.amended' : 'editor.done.closed');

    end(() => record.finish(editor.content(), reason), message);
  }

  return {
    async save() {
      if ((await takeReading()) && editor.keep() && !ended.current) navigation.goBack();
    },

    async close() {
      if (!(await takeReading())) return;
      if (record.mode === 'amend' && isUnchanged()) return toast(t('editor.amend.unchanged'), { tone: 'warning' });

      Keyboard.dismiss();
      await form.handleSubmit(finish, (errors) => form.setFocus(SCREEN_ORDER.find((name) => errors[name])))();
    },

    /** The editor stays open underneath. The reading being typed is the one that the crew most needs. */
    async handOver() {
      if (!(await takeReading())) return;

      navigation.navigate(ROUTES.handover, { recordId: record.id, typed: { ...record.place, ...editor.content() } });
    },

    async discard() {
      if (!holdsWork()) return end(record.discard);
      if (await (isDraft ? ask('discard') : confirmDiscard(t)))
        end(record.discard, isDraft && t('editor.done.discarded'));
    },
  };
}
