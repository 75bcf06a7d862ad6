const STARTERS = {
  backpack: [
    { en: 'Radio and phone charged', it: 'Radio e telefono carichi' },
    { en: 'Gloves, hand gel', it: 'Guanti, gel mani' },
    { en: 'Gauze, bandages, plasters', it: 'Garze, bende, cerotti' },
    { en: 'Antiseptic, saline wash', it: 'Disinfettante, fisiologica' },
    { en: 'Blister kit, tape', it: 'Kit vesciche, tape' },
    { en: 'Tourniquet, pressure dressing', it: 'Tourniquet, benda compressiva' },
    { en: 'Mouldable splint, sling', it: 'Stecca modellabile, triangolo' },
    { en: 'Foil blankets, heat packs', it: 'Metalline, impacchi caldi' },
    { en: 'Instant ice', it: 'Ghiaccio istantaneo' },
    { en: 'Pocket mask, airways', it: 'Pocket mask, cannule di Guedel' },
    { en: 'Oximeter, BP cuff, thermometer', it: 'Saturimetro, sfigmomanometro, termometro' },
    { en: 'Glucometer, strips, glucose', it: 'Glucometro, strisce, glucosio' },
    { en: 'Shears, head torch', it: 'Forbici, lampada frontale' },
    { en: 'Paper forms, pen', it: 'Schede cartacee, penna' },
  ],
  aed: [
    { en: 'Ready light on', it: 'Spia di stato OK' },
    { en: 'Case undamaged', it: 'Involucro integro' },
    { en: 'Battery charged, in date', it: 'Batteria carica, non scaduta' },
    { en: 'Spare battery', it: 'Batteria di scorta' },
    { en: 'Adult pads sealed, in date', it: 'Piastre adulto sigillate, non scadute' },
    { en: 'Spare pads', it: 'Piastre di scorta' },
    { en: 'Child pads or key', it: 'Piastre o chiave pediatriche' },
    { en: 'Razor', it: 'Rasoio' },
    { en: 'Clothing shears', it: 'Forbici taglia abiti' },
    { en: 'Gauze or towel', it: 'Garze o telino' },
    { en: 'Pocket mask', it: 'Pocket mask' },
    { en: 'Gloves', it: 'Guanti' },
  ],
  ambulance: [
    { en: 'Fuel, lights, siren', it: 'Carburante, lampeggianti, sirena' },
    { en: 'Radio check done', it: 'Prova radio eseguita' },
    { en: 'Fixed and portable oxygen full', it: 'Bombole O2 fisse e portatili cariche' },
    { en: 'Oxygen masks', it: 'Maschere per ossigeno' },
    { en: 'AED or monitor tested', it: 'DAE o monitor testato' },
    { en: 'Suction working, catheters', it: 'Aspiratore funzionante, sondini' },
    { en: 'Bag-mask, airways', it: 'Pallone Ambu, maschere, cannule' },
    { en: 'Stretcher, chair, straps', it: 'Barella, sedia portantina, cinture' },
    { en: 'Scoop, spinal board, collars', it: 'Cucchiaio, spinale, collari' },
    { en: 'Vacuum mattress, splints', it: 'Materasso a depressione, steccobende' },
    { en: 'Response bag complete', it: 'Zaino di soccorso completo' },
    { en: 'Drugs and fluids in date, if carried', it: 'Farmaci e infusioni non scaduti, se previsti' },
    { en: 'Blankets, ice', it: 'Coperte, ghiaccio' },
    { en: 'PPE, sharps bin, extinguisher', it: 'DPI, contenitore taglienti, estintore' },
  ],
};

export const STARTER_TYPES = Object.keys(STARTERS);

/** The labels offered for a type of station. Once taken they are the coordinator's own text, and are not translated. */
export const starterChecklist = (stationType, locale) => (STARTERS[stationType] ?? []).map((item) => item[locale]);
