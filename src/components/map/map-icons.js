export const STATION_ICONS = {
  medical_point: 'tent',
  base: 'home-variant',
  backpack: 'bag-personal',
  aed: 'heart-flash',
  ambulance: 'ambulance',
};

export const PROFESSION_ICONS = {
  doctor: 'doctor',
  nurse: 'account-heart',
  responder: 'account-hard-hat',
  volunteer: 'account',
};

export const VEHICLE_ICON = 'car-emergency';
