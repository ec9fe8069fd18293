import type { Column, ParsedRow } from '@/lib/csv/types';
import {
  ASSIGNEE_HEADERS,
  defineChoice,
  EQUIPMENT_COLUMNS,
  PROCEDURE_COLUMN,
} from '@/lib/import/columns';

import { MAX_DURATION_MINUTES, MAX_INTERVAL_DAYS, MAX_LEAD_DAYS } from '../form/schema';

const SMALLEST_QUANTITY = 0.0001;

export const COLUMNS = [
  {
    key: 'title',
    kind: 'text',
    isRequired: true,
    headers: {
      en: ['Title', 'Plan', 'Task', 'Name'],
      fr: ['Titre', 'Plan préventif', 'Libellé', 'Intitulé', 'Désignation', 'Tâche', 'Nom'],
    },
  },
  ...EQUIPMENT_COLUMNS,
  {
    key: 'intervalDays',
    kind: 'number',
    min: 1,
    max: MAX_INTERVAL_DAYS,
    maxDecimals: 0,
    headers: {
      en: ['Interval (days)', 'Days between services', 'Frequency (days)', 'Every (days)', 'Days'],
      fr: ['Intervalle (jours)', 'Périodicité (jours)', 'Fréquence (jours)', 'Jours'],
    },
  },
  {
    key: 'calendar',
    kind: 'choice',
    headers: {
      en: ['Repeats', 'Calendar', 'Frequency'],
      fr: ['Se répète', 'Calendrier', 'Périodicité', 'Fréquence'],
    },
    choices: [
      defineChoice('weekly', 'preventives.calendars.weekly', { fr: ['Hebdo'] }),
      defineChoice('monthly', 'preventives.calendars.monthly', { fr: ['Mensuelle'] }),
      defineChoice('quarterly', 'preventives.calendars.quarterly', { fr: ['Trimestrielle'] }),
      defineChoice('yearly', 'preventives.calendars.yearly', {
        en: ['Annual', 'Annually'],
        fr: ['Annuelle'],
      }),
    ],
  },
  { key: 'meter', kind: 'text', headers: { en: ['Meter', 'Meter name'], fr: ['Compteur'] } },
  {
    key: 'meterInterval',
    kind: 'number',
    min: SMALLEST_QUANTITY,
    headers: {
      en: ['Meter interval', 'Usage between services'],
      fr: ['Intervalle compteur', 'Intervalle du compteur'],
    },
  },
  {
    key: 'firstDueDate',
    kind: 'date',
    headers: {
      en: ['First due on', 'First due date', 'Start date', 'Next due date', 'Due date'],
      fr: ['Première échéance', 'Date de début', 'Prochaine échéance', 'Échéance'],
    },
  },
  {
    key: 'lastDoneAt',
    kind: 'dateTime',
    headers: {
      en: [
        'Last done',
        'Last done on',
        'Last done at',
        'Last done date',
        'Last completed',
        'Last service',
        'Last service date',
      ],
      fr: [
        'Dernière réalisation',
        'Date de dernière réalisation',
        'Dernier entretien',
        'Fait le',
        'Dernière intervention',
      ],
    },
  },
  {
    key: 'lastDoneValue',
    kind: 'number',
    min: 0,
    headers: {
      en: ['Reading when last done', 'Last done value'],
      fr: ['Relevé à la dernière réalisation'],
    },
  },
  {
    key: 'leadDays',
    kind: 'number',
    min: 0,
    max: MAX_LEAD_DAYS,
    maxDecimals: 0,
    headers: {
      en: ['Lead time (days)', 'Lead time in days', 'Lead days'],
      fr: ['Anticipation (jours)', 'Anticipation en jours'],
    },
  },
  {
    key: 'durationMinutes',
    kind: 'number',
    min: 1,
    max: MAX_DURATION_MINUTES,
    maxDecimals: 0,
    headers: {
      en: ['Duration (minutes)', 'Duration (min)', 'Duration in minutes'],
      fr: ['Durée (minutes)', 'Durée (min)', 'Durée en minutes'],
    },
  },
  { key: 'assignee', kind: 'text', headers: ASSIGNEE_HEADERS },
  PROCEDURE_COLUMN,
  { key: 'questionnaire', kind: 'text', headers: { en: ['Questionnaire'], fr: ['Questionnaire'] } },
] as const satisfies Column[];

export type PlanRow = ParsedRow<typeof COLUMNS>;
