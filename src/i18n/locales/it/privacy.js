export const privacy = {
  title: 'Informativa privacy',
  read: 'Leggi l’informativa',
  summary:
    'Staffetta conserva questi dati e registra le tue operazioni. Salva la tua posizione a inizio e fine turno, quando apri una scheda o invii un allarme, e la mostra alla squadra mentre sei in turno o reperibile.',
  intro:
    'L’organizzazione che gestisce il tuo servizio Staffetta risponde di questi dati e li usa solo per prestare e documentare l’assistenza sanitaria.',

  host: {
    title: 'Titolare del trattamento',
    contact: 'Per i tuoi dati scrivi a {{contact}}',
    years_one: 'Schede e registri sono conservati per {{count}} anno, il tuo account fino alla cancellazione.',
    years_other: 'Schede e registri sono conservati per {{count}} anni, il tuo account fino alla cancellazione.',
    unlimited: 'Schede e registri sono conservati senza limiti di tempo, il tuo account fino alla cancellazione.',
    away: 'Nome, contatto e tempi di conservazione arrivano dal server dell’organizzazione, che non ha risposto.',
  },

  topics: {
    account: {
      title: 'Il tuo account',
      text: 'Nome, e-mail, qualifica, numero di iscrizione all’albo, lingua e modello dei telefoni da cui accedi.\nGli amministratori vedono tutti questi dati. Coordinatori, squadra e revisori vedono il tuo nome e la tua qualifica. In caso di omonimia, coordinatori e revisori vedono anche la data di registrazione.',
    },
    location: {
      title: 'La tua posizione',
      text: 'Viene salvata a ogni inizio e fine turno, con ogni scheda che apri e con ogni allarme che invii.\nMentre sei in turno o reperibile la squadra la vede sulla mappa, anche con il telefono in tasca. Se dimentichi di finire il turno, la condivisione cessa a gara conclusa, oppure due ore dopo l’orario di fine o l’ultimo allarme. Resta solo l’ultima posizione, mai il tuo tragitto.\nPuoi negare il permesso dalle impostazioni del telefono: le schede si salvano lo stesso, ma non potrai iniziare il turno.',
    },
    activity: {
      title: 'Le tue operazioni',
      text: 'Accessi, modifiche, esportazioni e aperture di schede o anamnesi finiscono in registri che nessuno può modificare. Li consultano amministratori e revisori.',
    },
    patients: {
      title: 'I dati dei pazienti',
      text: 'Le schede sono documenti medico-legali, visibili alla tua postazione e ai coordinatori della gara. L’anamnesi si apre solo con una motivazione clinica scritta.',
    },
    storage: {
      title: 'Dove sono conservati',
      text: 'Su questo telefono, cifrati, e sul server della tua organizzazione, nell’Unione europea. Non c’è pubblicità.\nLo sfondo della mappa arriva da Google Maps, che può quindi sapere quale zona stai guardando.',
    },
    rights: {
      title: 'I tuoi diritti',
      text: 'Dalle Impostazioni puoi vedere i tuoi dati e chiedere la cancellazione. Schede e registri richiesti dalla legge restano, scollegati dal tuo nome.\nPer una copia dei dati, una rettifica o altre richieste scrivi al contatto indicato sopra. Puoi anche presentare reclamo al Garante per la protezione dei dati personali.',
    },
  },
};
