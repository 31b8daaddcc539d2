import type { adminRoster as english } from '../en/adminRoster';

export const adminRoster: typeof english = {
  title: 'Lista',
  student: {
    add: 'Agregar un estudiante',
    edit: 'Editar estudiante',
    number: 'Número de estudiante',
    numberHint:
      'Se necesita para registrarse y va en el código de barras de la credencial. Conserva los ceros iniciales.',
    emptyTitle: 'Aún no hay estudiantes',
  },
  teacher: {
    add: 'Agregar un docente',
    edit: 'Editar docente',
    number: 'Número de empleado',
    numberHint: 'Opcional. Va en el código de barras de la credencial.',
    emptyTitle: 'Aún no hay docentes',
  },
  inactive: 'Inactivo',
  notSignedUp: 'Sin registrarse',
  list: {
    search: 'Buscar por nombre o número',
    filters: {
      active: 'Activos',
      unclaimed: 'Sin registrarse',
      withoutCourses: 'Sin cursos',
      inactive: 'Inactivos',
    },
    filterByGrade: 'Filtrar por grado',
    allGrades: 'Todos los grados',
    emptyMessage: 'Agrega a alguien aquí o importa a todos desde una lista.',
    noMatchesTitle: 'Nadie coincide con este filtro',
    clearFilters: 'Quitar filtros',
  },
  form: {
    name: 'Nombre completo',
    grade: 'Grado',
    email: 'Correo electrónico',
    emailHint: 'Opcional. Le permite pedir su código de activación por correo.',
  },
  account: {
    title: 'Cuenta',
    issue: 'Generar un código de activación',
    unclaimedFooter:
      'Aún no se registra. Un código de activación conecta su cuenta con este horario y esta credencial.',
    reset: 'Desconectar la cuenta',
    resetConfirmation: {
      title: '¿Desconectar esta cuenta?',
      message:
        '{{email}} seguirá en la escuela, pero perderá el horario y la credencial de {{name}}. Después podrás generar otro código de activación.',
      confirmLabel: 'Desconectar',
    },
    resetDone: 'Cuenta desconectada',
  },
  parents: {
    title: 'Padres',
    issue: 'Generar un código de vinculación',
    footer: 'Cada código vincula a un padre o una madre, que podrá ver el horario de este estudiante.',
    unlink: 'Desvincular a {{name}}',
    unlinkConfirmation: {
      title: '¿Desvincular a {{parentName}}?',
      message: 'Ya no verá el horario de {{studentName}}.',
      confirmLabel: 'Desvincular',
    },
    unlinked: 'Se quitó el vínculo',
  },
  courses: {
    title: 'Cursos',
    empty: 'Aún no tiene cursos',
    add: 'Agregar a un curso',
    added: 'Se agregó a {{title}}',
  },
  status: {
    inactiveBanner: 'Este registro está inactivo. No tiene horario y su credencial no es válida.',
    deactivate: 'Desactivar',
    deactivateConfirmation: {
      title: '¿Desactivar a {{name}}?',
      message:
        'Se oculta su horario, se revoca su credencial y los códigos sin usar dejan de funcionar. Puedes reactivar el registro después.',
      confirmLabel: 'Desactivar',
    },
    deactivated: 'Registro desactivado',
    reactivate: 'Reactivar',
    reactivated: 'Registro reactivado. Puedes volver a emitir su credencial en Credenciales.',
    delete: 'Eliminar de la lista',
    deleteConfirmation: {
      title: '¿Eliminar a {{name}}?',
      message:
        'También se eliminan sus cursos asignados, los vínculos con sus padres, su credencial y su foto. No se puede deshacer.',
      confirmLabel: 'Eliminar',
    },
  },
  code: {
    claim: {
      title: 'Código de activación',
      shareText: 'Código de activación de Bellpack para {{name}} en {{schoolName}}: {{code}}',
    },
    parentLink: {
      title: 'Código de vinculación',
      shareText: 'Código de vinculación de Bellpack para seguir a {{name}} en {{schoolName}}: {{code}}',
    },
    validity: 'Se puede usar una vez, hasta el {{date}}.',
    shownOnce: 'No se volverá a mostrar, pero puedes generar otro.',
    joinCode: 'Código de acceso de la escuela: {{joinCode}}',
    noJoinCode:
      'Quien aún no esté en la escuela también necesita un código de acceso y no hay ninguno activo para su rol. Crea uno en Códigos de acceso.',
  },
};
