import type { about as english } from '../en/about';

export const about: typeof english = {
  privacy: {
    title: 'Privacidad',
    heading: 'Sin publicidad ni rastreo.',
    message:
      'Bellpack guarda solo lo necesario para tu día escolar. Nunca lee tu ubicación, tus contactos ni tu micrófono.',
    sections: {
      stored: 'Qué se guarda',
      visibility: 'Quién puede verlo',
      phone: 'En tu teléfono',
      choices: 'Tus opciones',
    },
    topics: {
      account: {
        title: 'Tu cuenta',
        text: 'Tu correo, tu nombre, tus ajustes y el grado o número de estudiante que escribas. Tu contraseña se guarda de forma que no se puede leer.',
      },
      schoolRecords: {
        title: 'Los registros de tu escuela',
        text: 'Tu nombre, grado, número, correo escolar, clases, credencial y foto, tal como los registró tu escuela. Pide cualquier corrección en la oficina escolar.',
      },
      activity: {
        title: 'Lo que haces en la app',
        text: 'Tus cambios de horario, clubes, mensajes a clubes, recordatorios y qué anuncios leíste. Para evitar abusos, el servidor cuenta por poco tiempo los intentos de cada cuenta y dirección de internet.',
      },
      admins: {
        title: 'La administración escolar',
        text: 'Ve tu nombre, correo, registros escolares, padres vinculados, clubes y mensajes a clubes, pero no tus cambios de horario. Ve cuántas personas leyeron un anuncio, no quiénes.',
      },
      parents: {
        title: 'Padres vinculados',
        text: 'Ven el nombre, el grado y el horario de clases del estudiante, pero no su credencial, sus actividades personales ni sus clubes. El estudiante ve en Ajustes quién está vinculado.',
      },
      advisors: {
        title: 'Asesores y estudiantes',
        text: 'Quien asesora un club ve a sus miembros y los mensajes que recibe el club. Los estudiantes no pueden verse ni escribirse entre sí.',
      },
      operator: {
        title: 'Quienes operan Bellpack',
        text: 'Administran el servidor que guarda todo esto. Reciben tus comentarios por correo, con tu dirección, la versión de la app, el modelo del dispositivo y la captura que agregues.',
      },
      offline: {
        title: 'Una copia sin conexión',
        text: 'Tu horario, la información escolar y tu credencial se guardan en este teléfono para abrirlos sin conexión.',
      },
      notifications: {
        title: 'Notificaciones',
        text: 'Los recordatorios se crean en tu teléfono. Los anuncios y los avisos de mensajes pasan por Apple o Google, con una dirección de entrega de este teléfono que guarda el servidor.',
      },
      pictures: {
        title: 'Imágenes y calendario',
        text: 'Bellpack solo recibe la imagen que eliges y le quita datos como el lugar donde se tomó. Agrega a tu calendario los eventos que eliges y nunca lo lee.',
      },
      signOut: {
        title: 'Cerrar sesión',
        text: 'Quita de este teléfono tu horario, tu credencial y tus recordatorios.',
      },
      leaveSchool: {
        title: 'Salir de una escuela',
        text: 'Elimina tus cambios de horario, clubes, recordatorios y estudiantes vinculados de esa escuela. La escuela conserva sus propios registros y tus mensajes a clubes.',
      },
      deleteAccount: {
        title: 'Eliminar tu cuenta',
        text: 'Elimina además tu cuenta, tus mensajes a clubes y tus comentarios guardados. La escuela conserva sus propios registros, y los correos ya enviados no se pueden retirar. Las tres opciones están en Ajustes.',
      },
    },
  },
  licenses: {
    title: 'Licencias',
    message:
      'Bellpack está hecho con el trabajo de estos proyectos abiertos. Toca uno para ver su código y su licencia completa.',
    credits: 'Tipografía, íconos y datos',
    libraries: 'Bibliotecas',
    font: 'Tipografía de The Inter Project Authors',
    icons: 'Íconos de Pictogrammers',
    holidays: 'Datos de días feriados de commenthol y colaboradores, basados en Wikipedia',
  },
};
