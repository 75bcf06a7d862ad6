export const editor = {
  title: {
    new: 'Nuovo intervento',
    draft: 'Intervento',
    takeover: 'Intervento',
    amend: 'Rettifica',
  },
  saveDraft: 'Salva bozza',
  close: 'Chiudi scheda',
  more: 'Altro…',
  notesPrompt: 'Anamnesi, esame obiettivo, decorso',
  notSaved: 'Ultime modifiche non salvate',
  tierTooLow: 'La {{tier}} non prevede: {{parts}}. Rimuovi prima questi dati.',
  listFull: 'Questo elenco ha raggiunto le {{limit}} voci. Prosegui in una nuova scheda.',

  missing: {
    complaint: 'Scegli il motivo dell’intervento.',
    schwellnus: 'Scegli la classe di gravità.',
    outcome: 'Scegli l’esito.',
    vitals: 'Inserisci almeno un parametro vitale.',
    reason: 'Scrivi perché rettifichi la scheda.',
  },

  done: {
    saved: 'Bozza salvata',
    closed: 'Scheda chiusa',
    amended: 'Rettifica salvata',
    discarded: 'Bozza scartata',
  },

  unfinished: {
    amend: 'La scheda non è ancora rettificata. Le modifiche restano su questo telefono.',
    takeover: 'La scheda non è ancora chiusa. Le modifiche restano su questo telefono.',
  },

  discard: {
    title: 'Scartare la bozza?',
    message: 'Sparisce dall’elenco degli interventi e non potrai riaprirla.',
    confirm: 'Scarta bozza',
  },

  leaveUnsaved: {
    title: 'Uscire senza salvare?',
    message: 'Il telefono non ha salvato le ultime modifiche. Se esci ora, vanno perse.',
    confirm: 'Esci comunque',
  },

  deceased: {
    title: 'Registrare il decesso?',
    message: 'L’esito di questo intervento sarà «Decesso».',
    confirm: 'Conferma decesso',
  },

  amend: {
    save: 'Salva rettifica',
    prompt: 'Es. esito errato',
    hint: 'La versione precedente resta agli atti.',
    unchanged: 'Non hai modificato alcun dato: non c’è nulla da rettificare.',
  },

  takeover: {
    title: 'Bozza di un altro operatore',
    message: 'Le tue modifiche valgono solo se la chiudi. La chiusura risulterà a tuo nome.',
  },

  menu: {
    title: 'Altre opzioni',
    settings: 'Lingua e impostazioni',
  },

  classes: {
    open: 'Definizioni',
    title: 'Classi di gravità',
  },

  patient: {
    search: 'Cerca per nome',
    searchHint: 'o senza pettorale',
    roster: 'Iscritti',
    changeBib: 'Cambia il pettorale {{bib}}',
    unlisted: 'Non in elenco',
    nowListed: 'Ora è in elenco',
    link: 'Tocca per collegare',
    keptAsTyped: 'Si salva comunque',
    removed: 'Il pettorale resta in scheda',
    descriptionPrompt: 'Es. uomo sui 50 anni, giacca rossa',
    linkLater: 'Potrai collegare la scheda a un pettorale in seguito.',
  },

  details: {
    title: 'Altri dati',
    optional: 'Tutti facoltativi',
    prompt: 'Allergie, rifiuto delle cure, dettagli',
    transferPrompt: 'Ospedale e mezzo, allergie, rifiuto delle cure',
    hospital: 'Ospedale di destinazione',
    transferVehicle: 'Sigla radio o elisoccorso',
    allergies: 'Come le riferisce il paziente',
    complaintNote: 'Dinamica, esordio',
    careRefused: 'Il paziente rifiuta le cure o il trasporto.',
  },

  place: {
    title: 'Ora e posizione',
    onClosing: 'Alla chiusura della scheda',
    clearEnd: 'Togli l’ora di fine',
    endsFirst: 'La fine non può precedere l’inizio. L’ora non è stata cambiata.',
    taken: 'Posizione rilevata',
    searching: 'Ricerca della posizione',
    searchingHint: 'Prosegui pure. Se arriva entro 20 secondi viene aggiunta anche a scheda chiusa.',
    missing: 'Posizione non rilevata',
    savesAnyway: 'La scheda si salva comunque e viene segnalata al coordinatore.',
    openSettings: 'Attivala per le prossime schede',
    short: {
      searching: 'ricerca posizione…',
      fix: 'posizione ±{{accuracy}}',
      taken: 'posizione rilevata',
      denied: 'GPS negato',
      disabled: 'GPS disattivato',
      unavailable: 'GPS assente',
      timeout: 'GPS non ricevuto',
      unknown: 'posizione non rilevata',
    },
    cause: {
      denied: 'Staffetta non ha il permesso di usare la posizione.',
      disabled: 'La localizzazione del telefono è disattivata.',
      unavailable: 'Il telefono non è riuscito a localizzarsi.',
      timeout: 'Nessun segnale GPS entro 20 secondi.',
      unknown: 'Non era disponibile all’apertura della scheda.',
    },
  },

  vitals: {
    add: 'Aggiungi rilevazione',
    edit: 'Modifica rilevazione',
    removed: 'Rilevazione rimossa',
    new: 'Nuova rilevazione',
    time: 'Ora della rilevazione',
    tapToEdit: 'Tocca per modificare',
    afterEffort: 'Subito dopo lo sforzo i valori possono essere alterati. Ripeti a riposo.',
    mark: 'Non rilevabile…',
    marks: 'Al posto del valore',
    marksHint: 'Tocca i parametri interessati.',
    invalid: {
      out_of_range: 'inserisci un valore tra {{min}} e {{max}}.',
      no_pulse: 'se il polso è assente, tocca «$t(editor.vitals.mark)».',
      not_whole: 'inserisci un numero intero tra {{min}} e {{max}}.',
      above_systolic: 'non può superare la massima.',
    },
  },

  injuries: {
    add: 'Aggiungi lesione',
    edit: 'Modifica lesione',
    removed: 'Lesione rimossa',
    whichSide: 'Quale lato del paziente?',
    optionalSide: 'Lato (facoltativo)',
  },

  treatments: {
    add: 'Aggiungi trattamento',
    edit: 'Modifica trattamento',
    removed: 'Trattamento rimosso',
    added: 'In scheda: {{name}}',
    describe: 'Scegli un trattamento o descrivilo.',
  },

  pathologies: {
    add: 'Aggiungi diagnosi',
    edit: 'Modifica diagnosi',
    removed: 'Sospetto diagnostico rimosso',
    regionPrompt: 'Facoltativa',
  },

  medications: {
    add: 'Aggiungi farmaco',
    edit: 'Modifica farmaco',
    removed: 'Farmaco rimosso',
    allergiesUnknown: 'Allergie non registrate qui',
    earlierAllergies: 'Allergie in un’altra scheda',
    askAllergies: 'Chiedile al paziente e annotale',
    search: 'Farmaco o codice ATC',
    choose: 'Scegli un farmaco dall’elenco o inseriscine un altro con il codice ATC di 7 caratteri.',
    notFound: 'Non è nel prontuario',
    notFoundHint: 'Puoi registrarlo comunque come altro farmaco.',
    byHand: 'Altro farmaco, con codice ATC',
    other: 'Altro farmaco',
    formulary: 'Prontuario',
    name: 'Nome del farmaco',
    codeHint: 'Lo trovi nella scheda tecnica, ad esempio N02BE01.',
    codeMalformed: 'Il codice ATC ha 7 caratteri: una lettera, 2 cifre, 2 lettere e 2 cifre, come N02BE01.',
    asTreatment: 'Senza codice? Registra come trattamento',
    nsaid: 'FANS: in gara attenzione al rischio di danno renale e iponatriemia.',
    doseMissing: 'Inserisci la dose somministrata.',
    doseRange: 'Inserisci una dose maggiore di 0, fino a 100000.',
    unitMissing: 'Scegli l’unità.',
    routeMissing: 'Scegli la via di somministrazione.',
  },
};
