import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  preferences: {
    title: 'Preferencias',
    theme: 'Tema',
    themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
    language: 'Idioma',
    languages: { system: 'Sistema', en: 'English', es: 'Español' },
    notifications: 'Notificaciones',
  },
  school: {
    title: 'Escuela',
    switcherTitle: 'Tus escuelas',
    switchLabel: 'Cambiar de escuela, {{schoolName}}',
    joinAnother: 'Unirme a otra escuela',
    addParentRole: 'También tengo hijos aquí',
    addParentRoleHint: 'Agrega el rol con un código para padres',
  },
  account: { title: 'Cuenta' },
  leave: {
    action: 'Salir de la escuela',
    title: '¿Salir de {{schoolName}}?',
    message:
      'Se quitarán tus cambios de horario, clubes, recordatorios, estudiantes vinculados y credencial de esta escuela. Necesitarás códigos nuevos para volver.',
    confirm: 'Salir',
    done: 'Saliste de {{schoolName}}',
  },
  signOut: {
    title: '¿Cerrar sesión?',
    message:
      'Tu horario, tus recordatorios y tu credencial se quitarán de este teléfono hasta que vuelvas a iniciar sesión.',
    unsentWarning_one:
      '{{count}} cambio no se ha sincronizado y se perderá. Conéctate a internet primero para conservarlo.',
    unsentWarning_other:
      '{{count}} cambios no se han sincronizado y se perderán. Conéctate a internet primero para conservarlos.',
  },
  deleteAccount: {
    title: 'Eliminar cuenta',
    heading: 'Esto no se puede deshacer',
    message:
      'Se eliminarán tu cuenta, cambios de horario, clubes, mensajes y comentarios. Tu escuela conserva sus propios registros, como las listas y las credenciales.',
    passwordHint: 'Escríbela para confirmar que eres tú.',
    submit: 'Eliminar mi cuenta',
    confirmTitle: '¿Eliminar tu cuenta?',
    lastAdminTitle: 'No hay otro administrador',
    lastAdminConfirm: 'Eliminar de todos modos',
    done: 'Se eliminó tu cuenta',
  },
  profile: {
    title: 'Perfil',
    signInSection: 'Inicio de sesión',
    verified: 'Verificado',
    notVerified: 'Aún sin verificar',
  },
  verifyEmail: {
    title: 'Verificar correo',
    heading: 'Confirma que es tuyo',
    message: 'Enviaremos un código a {{email}}.',
    codeMessage: 'Enviamos un código a {{email}}.',
    submit: 'Verificar',
    done: 'Tu correo quedó verificado',
  },
  changePassword: {
    title: 'Cambiar contraseña',
    message: 'Tu sesión seguirá abierta en este teléfono y se cerrará en los demás.',
    currentPassword: 'Contraseña actual',
    done: 'Se cambió la contraseña',
  },
  linkedStudents: {
    title: 'Estudiantes vinculados',
    listTitle: 'Tus estudiantes',
    formTitle: 'Vincula a un estudiante',
    emptyTitle: 'Aún no hay estudiantes',
    emptyMessage: 'Vincula a un estudiante para ver sus clases en Hoy y en Horario.',
    submit: 'Vincular estudiante',
    done: 'Vinculaste a {{studentName}}',
  },
  linkedParents: {
    title: 'Padres vinculados',
    explanation:
      'Ven tu horario de clases, pero no tu credencial, tus actividades personales ni tus clubes. Si alguien no debería estar aquí, avisa a la oficina escolar.',
    emptyTitle: 'Nadie está vinculado contigo',
    emptyMessage:
      'Tu madre, padre o tutor puede pedir un código en la oficina escolar para seguir tu horario.',
  },
};
