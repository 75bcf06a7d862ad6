/** Invented posts on a loop around Cortina d'Ampezzo, in the order that runners reach them. */
export const STATIONS = {
  base: { name: 'Base Cortina', type: 'base', lat: 46.5405, lon: 12.1357, radiusM: 300 },
  malga: { name: 'PMA Malga', type: 'medical_point', lat: 46.6249, lon: 12.0978 },
  valle: { name: 'Squadra 2', type: 'backpack', lat: 46.5702, lon: 12.0561, radiusM: 1500 },
  rifugio: { name: 'PMA Rifugio Alto', type: 'medical_point', lat: 46.5198, lon: 12.0192 },
  forcella: { name: 'Squadra 4', type: 'backpack', lat: 46.5079, lon: 12.0338, radiusM: 1500 },
  passo: { name: 'PMA Passo Lungo', type: 'medical_point', lat: 46.4826, lon: 12.0536 },
  strada: { name: 'Ambulanza Pocol', type: 'ambulance', lat: 46.5071, lon: 12.0815 },
  lago: { name: 'DAE Ristoro del Lago', type: 'aed', lat: 46.4853, lon: 12.1069 },
  arrivo: { name: 'PMA Arrivo', type: 'medical_point', lat: 46.5369, lon: 12.1389 },
};

export const VEHICLES = {
  alfa1: { callSign: 'Alfa 1', type: 'Ambulanza' },
  alfa2: { callSign: 'Alfa 2', type: 'Ambulanza' },
  alfa3: { callSign: 'Alfa 3', type: 'Ambulanza' },
  quad: { callSign: 'Quad 1', type: 'Quad' },
};
