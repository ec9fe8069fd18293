import access from './access.json';
import administration from './administration.json';
import equipment from './equipment.json';
import interventions from './interventions.json';
import locations from './locations.json';
import photos from './photos.json';
import procedures from './procedures.json';
import session from './session.json';
import settings from './settings.json';
import shared from './shared.json';
import sync from './sync.json';

export const fr = {
  ...shared,
  access,
  administration,
  equipment,
  interventions,
  locations,
  photos,
  procedures,
  session,
  settings,
  sync,
};
