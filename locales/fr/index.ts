import access from './access.json';
import administration from './administration.json';
import chat from './chat.json';
import commercial from './commercial.json';
import contracts from './contracts.json';
import documents from './documents.json';
import equipment from './equipment.json';
import firstSteps from './firstSteps.json';
import formats from './formats.json';
import importExport from './importExport.json';
import indicators from './indicators.json';
import interventions from './interventions.json';
import inventory from './inventory.json';
import labels from './labels.json';
import locations from './locations.json';
import meters from './meters.json';
import notifications from './notifications.json';
import photos from './photos.json';
import planning from './planning.json';
import preventives from './preventives.json';
import prices from './prices.json';
import procedures from './procedures.json';
import questionnaires from './questionnaires.json';
import scan from './scan.json';
import search from './search.json';
import session from './session.json';
import settings from './settings.json';
import shared from './shared.json';
import switchUser from './switchUser.json';
import sync from './sync.json';
import trade from './trade.json';

export const fr = {
  ...shared,
  access,
  administration,
  chat,
  commercial,
  contracts,
  documents,
  equipment,
  firstSteps,
  formats,
  importExport,
  indicators,
  interventions,
  inventory,
  labels,
  locations,
  meters,
  notifications,
  photos,
  planning,
  preventives,
  prices,
  procedures,
  questionnaires,
  scan,
  search,
  session,
  settings,
  switchUser,
  sync,
  trade,
};
