import type { Column, ParsedRow } from '@/lib/csv/types';
import {
  ASSIGNEE_HEADERS,
  defineChoice,
  EQUIPMENT_COLUMNS,
  MAX_LIST_TEXT_LENGTH,
  PROCEDURE_COLUMN,
} from '@/lib/import/columns';

import { FAILURE_CAUSES } from '../failure/schema';

/** These complete a planned day that has no time. */
const WORKDAY_START_HOUR = 8;
const WORKDAY_END_HOUR = 17;

const STATUS_CHOICES = [
  defineChoice('planned', 'statuses.planned', {
    en: ['Open', 'New', 'To do', 'Scheduled', 'Requested'],
    fr: ['Planifié', 'Ouverte', 'Ouvert', 'À faire', 'Nouvelle', 'Prévue'],
  }),
  defineChoice('assigned', 'statuses.assigned', { fr: ['Affecté', 'Assignée', 'Assigné'] }),
  defineChoice('in_progress', 'statuses.in_progress', { en: ['Started'], fr: ['Démarrée'] }),
  defineChoice('paused', 'statuses.paused', {
    en: ['On hold', 'Waiting'],
    fr: ['En attente', 'Suspendue'],
  }),
  defineChoice('done', 'statuses.done', {
    en: ['Complete', 'Completed', 'Finished'],
    fr: ['Terminé', 'Réalisée', 'Réalisé', 'Faite', 'Fait'],
  }),
  defineChoice('validated', 'statuses.validated', {
    en: ['Closed'],
    fr: ['Validé', 'Clôturée', 'Clôturé', 'Close', 'Fermée', 'Fermé'],
  }),
  defineChoice('cancelled', 'statuses.cancelled', { en: ['Canceled'], fr: ['Annulé'] }),
];

const PRIORITY_CHOICES = [
  defineChoice(1, 'priorities.1', {
    en: ['1', 'P1', 'Urgent', 'Critical', 'Emergency'],
    fr: ['Urgente', 'Critique'],
  }),
  defineChoice(2, 'priorities.2', { en: ['2', 'P2', 'High'], fr: ['Haute', 'Élevée'] }),
  defineChoice(3, 'priorities.3', {
    en: ['3', 'P3', 'Normal', 'Medium', 'None'],
    fr: ['Normale', 'Moyenne', 'Aucune'],
  }),
  defineChoice(4, 'priorities.4', { en: ['4', 'P4', 'Low'], fr: ['Basse', 'Faible'] }),
];

const TYPE_CHOICES = [
  defineChoice('corrective', 'interventions.types.corrective', {
    en: ['Reactive', 'Breakdown', 'Repair', 'CM'],
    fr: ['Curatif', 'Curative', 'Dépannage'],
  }),
  defineChoice('preventive', 'interventions.types.preventive', { en: ['Preventative', 'PM'] }),
];

export const COLUMNS = [
  {
    key: 'number',
    kind: 'code',
    headers: {
      en: ['Number', 'Work order number', 'WO number', 'No', 'ID'],
      fr: ['Numéro', 'N°', 'N° OT', 'N° BT'],
    },
  },
  {
    key: 'title',
    kind: 'text',
    isRequired: true,
    headers: {
      en: ['Title', 'Subject', 'Summary', 'Intervention', 'Name'],
      fr: ['Titre', 'Objet', 'Libellé', 'Intitulé', 'Désignation'],
    },
  },
  ...EQUIPMENT_COLUMNS,
  {
    key: 'status',
    kind: 'choice',
    choices: STATUS_CHOICES,
    headers: { en: ['Status', 'State'], fr: ['Statut', 'État'] },
  },
  {
    key: 'type',
    kind: 'choice',
    choices: TYPE_CHOICES,
    headers: { en: ['Type', 'Work type', 'Maintenance type'], fr: ['Type', 'Nature'] },
  },
  {
    key: 'priority',
    kind: 'choice',
    choices: PRIORITY_CHOICES,
    headers: { en: ['Priority'], fr: ['Priorité', 'Urgence'] },
  },
  { key: 'assignees', kind: 'text', maxLength: MAX_LIST_TEXT_LENGTH, headers: ASSIGNEE_HEADERS },
  {
    key: 'createdAt',
    kind: 'dateTime',
    headers: {
      en: ['Created on', 'Created', 'Created at', 'Date created', 'Reported on'],
      fr: ['Créée le', 'Créé le', 'Date de création', 'Date de la demande'],
    },
  },
  {
    key: 'plannedStart',
    kind: 'dateTime',
    defaultHour: WORKDAY_START_HOUR,
    headers: {
      en: ['Planned start', 'Start date', 'Scheduled start', 'Start', 'Date'],
      fr: ['Début prévu', 'Date de début', 'Date prévue', 'Début'],
    },
  },
  {
    key: 'plannedEnd',
    kind: 'dateTime',
    defaultHour: WORKDAY_END_HOUR,
    headers: {
      en: ['Due', 'Due date', 'Planned end', 'Deadline', 'End date'],
      fr: ['Échéance', 'Date d’échéance', 'Fin prévue', 'Date limite', 'Date de fin'],
    },
  },
  {
    key: 'completedAt',
    kind: 'dateTime',
    headers: {
      en: ['Completed on', 'Completed at', 'Completion date', 'Date completed', 'Closed on'],
      fr: ['Terminée le', 'Terminé le', 'Date de réalisation', 'Date de clôture'],
    },
  },
  {
    key: 'description',
    kind: 'paragraph',
    headers: { en: ['Description', 'Details'], fr: ['Description', 'Détails'] },
  },
  {
    key: 'report',
    kind: 'paragraph',
    headers: {
      en: ['Report', 'Feedback', 'Completion notes', 'Work done', 'Resolution'],
      fr: ['Compte rendu', 'Rapport', 'Travaux réalisés'],
    },
  },
  PROCEDURE_COLUMN,
  {
    key: 'failureCause',
    kind: 'choice',
    choices: FAILURE_CAUSES.map((cause) =>
      defineChoice(cause, `interventions.failureCauses.${cause}`),
    ),
    headers: { en: ['Failure cause'], fr: ['Cause de la panne'] },
  },
  {
    key: 'downtimeStart',
    kind: 'dateTime',
    headers: { en: ['Stopped from', 'Downtime start'], fr: ['Arrêtée depuis', 'Début d’arrêt'] },
  },
  {
    key: 'downtimeEnd',
    kind: 'dateTime',
    headers: { en: ['Running again', 'Downtime end'], fr: ['Remise en marche', 'Fin d’arrêt'] },
  },
] as const satisfies Column[];

export type WorkRow = ParsedRow<typeof COLUMNS>;
