import { raceReport } from '@staffetta/domain/reports/race-report';
import { fold } from '@staffetta/domain/search-text';
import { LOCALES } from '@staffetta/domain/words/locales';
import { Router } from 'express';
import { z } from 'zod';

import { auditAlone } from '#server/audit/trail.js';
import { requireEventCoordinator } from '#server/events/access.js';
import { parseId, parseQuery } from '#server/http/parse.js';
import { requireReadableRecord } from '#server/interventions/access.js';
import { findRevisions } from '#server/interventions/queries.js';

import { loadRace, loadReferences } from './queries.js';
import { wordsIn } from './words.js';
import { writeDocument } from './write-document.js';

const NAME_LENGTH = 80;

const DOCUMENTS = {
  record: { action: 'intervention.exportPdf', extension: 'pdf' },
  report: { action: 'event.exportPdf', extension: 'pdf' },
  export: { action: 'event.exportCsv', extension: 'csv' },
};

const languageSchema = z.object({ locale: z.enum(LOCALES).optional() });

/** Plain letters and digits, which every phone, mail server and disk leaves as they are. */
const fileStem = (title) =>
  fold(title)
    .match(/[a-z\d]+/g)
    .join('-')
    .slice(0, NAME_LENGTH);

export function reportRoutes(context) {
  const { pool, keyring, clock } = context;
  const store = { db: pool, keyring };
  const now = () => new Date(clock.now()).toISOString();

  async function requireRace({ params, user }) {
    const eventId = parseId(params.id);

    await requireEventCoordinator(pool, user, eventId);

    return loadRace(store, eventId);
  }

  async function sendDocument({ query, user }, response, { kind, entityId, subject, content }) {
    const { locale = user.locale } = parseQuery(languageSchema, query);
    const { action, extension } = DOCUMENTS[kind];
    const stem = fileStem(`${wordsIn(locale).t(`print.fileName.${kind}`)} ${subject}`);
    const bytes = await writeDocument({ kind, locale, content, made: { at: now(), by: user.fullName } });

    await auditAlone(context, { actorId: user.id, action, entityId, payload: { locale } });
    response.attachment(`${stem}.${extension}`).send(Buffer.from(bytes));
  }

  const about = ({ id, name }) => ({ entityId: id, subject: name });

  return Router()
    .get('/events/:id/report', async (request, response) => {
      const race = await requireRace(request);

      await auditAlone(context, { actorId: request.user.id, action: 'event.readReport', entityId: race.event.id });
      response.json(raceReport(race, now()));
    })
    .get('/events/:id/report.pdf', async (request, response) => {
      const race = await requireRace(request);

      await sendDocument(request, response, { kind: 'report', ...about(race.event), content: raceReport(race, now()) });
    })
    .get('/events/:id/export.csv', async (request, response) => {
      const race = await requireRace(request);

      await sendDocument(request, response, { kind: 'export', ...about(race.event), content: race });
    })
    .get('/interventions/:id/pdf', async (request, response) => {
      const record = await requireReadableRecord(store, request.user, parseId(request.params.id));
      const revisions = await findRevisions(store, record.id);
      const references = await loadReferences(store, record, revisions);
      const bib = references.participants.find(({ id }) => id === record.participantId)?.bib ?? record.bib ?? '';

      await sendDocument(request, response, {
        kind: 'record',
        entityId: record.id,
        subject: `${bib} v${record.version}`,
        content: { record, revisions, ...references },
      });
    });
}
