import type { more as english } from '../en/more';

export const more: typeof english = {
  school: 'Escuela',
  announcements: 'Anuncios',
  calendar: 'Calendario',
  bells: 'Timbres',
  events: 'Eventos',
  app: 'App',
  settings: 'Ajustes',
  feedback: 'Enviar comentarios',
  privacy: 'Privacidad',
  licenses: 'Licencias',
  version: 'Bellpack {{appVersion}}',
};
